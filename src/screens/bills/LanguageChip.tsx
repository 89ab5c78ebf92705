import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipFace } from '../../components/Chip';
import { OptionPicker } from '../../components/OptionPicker';
import { LANGUAGE_CODES, type LanguageCode } from '../../domain/business';
import { LANGUAGE_NAMES } from '../../i18n/languages';

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value].nativeName,
}));

type Props = { value: LanguageCode; onChange: (language: LanguageCode) => void };

/** Chooses the language of one bill or message. */
export function LanguageChip({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionPicker
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={value}
      onChange={onChange}
      testID="bill-language"
    >
      <ChipFace icon="translate" label={LANGUAGE_NAMES[value].nativeName} />
    </OptionPicker>
  );
}
