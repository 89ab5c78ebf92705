import * as v from 'valibot';

import type { Timestamp } from './dates';
import { nameSchema, noteSchema, phoneSchema } from './schemas';

/** In the order of the language picker. */
export const LANGUAGE_CODES = ['hi', 'mr', 'gu', 'pa', 'bn', 'ta', 'te', 'en'] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const businessSettingsSchema = v.object({
  /** Null when onboarding was skipped. */
  name: v.nullable(nameSchema),
  address: v.nullable(noteSchema),
  phone: v.nullable(phoneSchema),
  upiId: v.nullable(noteSchema),
  language: v.picklist(LANGUAGE_CODES),
  theme: v.picklist(THEME_PREFERENCES),
});
export type BusinessSettings = v.InferOutput<typeof businessSettingsSchema>;

export type Business = BusinessSettings & {
  id: string;
  currency: 'INR';
  createdAt: Timestamp;
  updatedAt: Timestamp;
};
