import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import { AppButton, type ButtonAction } from '../../components/buttons/AppButton';
import { useIsShortWindow } from '../../components/layout/ActionLayout';
import { Logo } from '../../components/Logo';
import { MAX_APP_PASSWORD_LENGTH, MIN_APP_PASSWORD_LENGTH } from '../../domain/appLock';
import { GAP, PILL_RADIUS, SCREEN_MARGIN } from '../../styles/metrics';
import { PinPad } from './PinPad';

function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dotCount = Math.max(digitCount, MIN_APP_PASSWORD_LENGTH);
  return (
    <View
      accessible
      role="img"
      aria-label={t('security.typedDigits', { digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

type Props = {
  title: string;
  /** Shown until the next digit is typed. */
  errorText?: string;
  isLockedOut?: boolean;
  isPending: boolean;
  onSubmit: (password: string) => void;
  secondaryAction?: ButtonAction;
};

/** Takes an app password on its own pad, so that no keyboard app sees or learns it. */
export function PinEntry({
  title,
  errorText,
  isLockedOut = false,
  isPending,
  onSubmit,
  secondaryAction,
}: Props): ReactNode {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const isPadBeside = useIsShortWindow();
  const secondaryButton = secondaryAction && <AppButton variant="text" {...secondaryAction} />;

  function submitDigits(): void {
    setDigits('');
    onSubmit(digits);
  }

  return (
    <ScrollView contentContainerStyle={[styles.page, isPadBeside && styles.row]}>
      <View style={[styles.prompt, isPadBeside && styles.column]}>
        {isLockedOut ? (
          <IconBadge icon="timer-sand" tone="moneyOut" size={56} />
        ) : (
          <Logo size={56} />
        )}
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <PinDots digitCount={digits.length} />
        <View aria-live="polite" style={styles.error}>
          {errorText && digits === '' ? (
            <AppText variant="label" color="error" align="center" testID="pin-error">
              {errorText}
            </AppText>
          ) : null}
        </View>
        {isPadBeside && secondaryButton}
      </View>
      <PinPad
        onDigit={digit => setDigits(typed => (typed + digit).slice(0, MAX_APP_PASSWORD_LENGTH))}
        onErase={() => setDigits(typed => typed.slice(0, -1))}
        onSubmit={submitDigits}
        canSubmit={digits.length >= MIN_APP_PASSWORD_LENGTH}
        isDisabled={isLockedOut}
        isPending={isPending}
        style={isPadBeside && styles.column}
      />
      {!isPadBeside && secondaryButton}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP },
  row: { flexDirection: 'row' },
  column: { flexBasis: 0 },
  dots: { flexDirection: 'row', gap: 14, marginTop: 4 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Reserves two lines, so that the pad does not move when an error appears.
  error: { minHeight: 40 },
}));
