import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasApiErrorCode } from '../../api/apiError';
import { OTP_CODE_LENGTH, type OtpVerifyRequest } from '../../api/contract';
import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { formatCountdown, formatPhoneNumber } from '../../domain/numberFormat';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useCountdown } from '../../hooks/useCountdown';
import { useServerMutation } from '../../hooks/useServerMutation';
import { usePlatform } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';
import { FormIntro } from './FormIntro';
import { OtpInput } from './OtpInput';

const RESEND_DELAY_MS = 30_000;

export type OtpVerification = {
  verifyCode: (services: Services, credentials: OtpVerifyRequest) => Promise<void>;
  onVerified: (phone: string) => void;
};

type Props = OtpVerification & { phone: string; onBack: () => void };

export function OtpCodeStep({ phone, verifyCode, onVerified, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [otpCode, setOtpCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => clock.getMonotonicMs());
  const resendSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const verifyMutation = useServerMutation(verifyCode, {
    onSuccess: () => onVerified(phone),
    onError: error => {
      // A full field accepts neither the next digit nor SMS autofill.
      if (hasApiErrorCode(error, 'invalidOtpCode') || hasApiErrorCode(error, 'tooManyAttempts')) {
        setOtpCode('');
      }
    },
  });
  const resendMutation = useServerMutation(services => services.session.requestCode(phone), {
    onSuccess: () => setSentAtMs(clock.getMonotonicMs()),
  });
  const failedMutation = verifyMutation.error ? verifyMutation : resendMutation;
  const isBlocked = verifyMutation.blockedSeconds > 0;
  useAndroidBackButton(onBack);

  function handleCodeChange(digits: string): void {
    if (isBlocked || digits === otpCode) {
      return;
    }
    setOtpCode(digits);
    verifyMutation.clearError();
    if (digits.length === OTP_CODE_LENGTH) {
      verifyMutation.mutate({ phone, otpCode: digits });
    }
  }

  function resendCode(): void {
    setOtpCode('');
    verifyMutation.clearError();
    resendMutation.mutate();
  }

  const verifyAction = {
    label: t('account.code.verify'),
    onPress: () => verifyMutation.mutate({ phone, otpCode }),
    isDisabled: isBlocked || otpCode.length < OTP_CODE_LENGTH,
    isLoading: verifyMutation.isPending,
    testID: 'verify-code',
  };

  return (
    <Screen primaryAction={verifyAction}>
      <BackHeader title={t('account.code.title')} onBack={onBack} />
      <ScrollContent>
        <FormIntro
          icon="message-text-lock-outline"
          message={t('account.code.sentTo', { phone: formatPhoneNumber(phone) })}
        />
        <OtpInput
          value={otpCode}
          onChange={handleCodeChange}
          isInvalid={hasApiErrorCode(verifyMutation.error, 'invalidOtpCode')}
        />
        <ServerErrorNotice
          error={failedMutation.error}
          blockedSeconds={failedMutation.blockedSeconds}
        />
        {!isBlocked && resendSeconds > 0 && (
          <AppText color="muted" align="center" style={styles.countdown}>
            {t('account.code.resendIn', { time: formatCountdown(resendSeconds) })}
          </AppText>
        )}
        {!isBlocked && resendSeconds === 0 && (
          <AppButton
            variant="text"
            icon="refresh"
            label={t('account.code.resend')}
            onPress={resendCode}
            isDisabled={resendMutation.blockedSeconds > 0}
            isLoading={resendMutation.isPending}
            testID="resend-code"
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: 14 } });
