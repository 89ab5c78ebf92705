import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { OTP_CODE_LENGTH } from '../../api/contract';
import { Figure } from '../../components/Figure';
import { useInputStyles } from '../../components/forms/useInputStyles';
import { normalizeDigits } from '../../domain/text';

const WHOLE_CODE_PATTERN = new RegExp(`\\d{${OTP_CODE_LENGTH}}`);

/** Accepts Indian digits, "123 456" and a whole pasted SMS. */
function extractOtpDigits(text: string): string {
  const normalizedText = normalizeDigits(text);
  const digits = WHOLE_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '');
  return digits.slice(0, OTP_CODE_LENGTH);
}

type Props = { value: string; onChange: (digits: string) => void; isInvalid: boolean };

/** One box a digit, under a single transparent field that takes typing, paste and SMS autofill. */
export function OtpInput({ value, onChange, isInvalid }: Props): ReactNode {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: OTP_CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[
              inputStyles.box,
              styles.box,
              isFocused && digitIndex === value.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Figure value={value.charAt(digitIndex)} size="large" />
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.title')}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChange(extractOtpDigits(text))}
        onFocus={() => setIsFocused(true)}
        style={[StyleSheet.absoluteFill, styles.input]}
        testID="otp-code"
        value={value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
