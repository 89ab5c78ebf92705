import type { MovementKind } from '../domain/balance';
import type { Shift } from '../domain/milk';
import type { Tone } from '../styles/colors';
import type { IconName } from './Icon';

export const SHIFT_ICONS: Record<Shift, IconName> = {
  morning: 'weather-sunset-up',
  evening: 'weather-night',
};

export const MOVEMENT_BADGES: Record<MovementKind, { icon: IconName; tone: Tone }> = {
  sale: { icon: 'bottle-tonic-outline', tone: 'primary' },
  purchase: { icon: 'tray-arrow-down', tone: 'warning' },
  received: { icon: 'arrow-bottom-left', tone: 'moneyIn' },
  paid: { icon: 'arrow-top-right', tone: 'moneyOut' },
  charge: { icon: 'basket-outline', tone: 'warning' },
  credit: { icon: 'gift-outline', tone: 'warning' },
};
