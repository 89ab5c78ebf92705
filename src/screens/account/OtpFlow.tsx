import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AppButton } from '../../components/buttons/AppButton';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { parsePhoneNumber } from '../../domain/inputParsers';
import { createFieldSchema } from '../../domain/schemas';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useServerMutation } from '../../hooks/useServerMutation';
import { PhoneField } from './credentialFields';
import { FormIntro } from './FormIntro';
import { OtpCodeStep, type OtpVerification } from './OtpCodeStep';

const phoneFormSchema = v.object({ phone: createFieldSchema(parsePhoneNumber) });

type PhoneStepProps = {
  title: string;
  message: string;
  initialPhone: string;
  isPhoneFixed?: boolean;
  onClose: () => void;
  /** Offers password sign-in instead. It receives the text of the phone field. */
  onUsePassword?: (phoneText: string) => void;
};

function OtpPhoneStep({
  title,
  message,
  initialPhone,
  isPhoneFixed,
  onClose,
  onUsePassword,
  onCodeSent,
}: PhoneStepProps & { onCodeSent: (phone: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit } = useSchemaForm(phoneFormSchema, {
    phone: initialPhone,
  });
  const sendMutation = useServerMutation(
    (services, phone: string) => services.session.requestCode(phone),
    { onSuccess: (_result, phone) => onCodeSent(phone) },
  );
  const sendAction = {
    label: t('account.code.send'),
    onPress: handleSubmit(({ phone }) => sendMutation.mutate(phone)),
    isDisabled: !formState.isValid || sendMutation.blockedSeconds > 0,
    isLoading: sendMutation.isPending,
    testID: 'send-code',
  };
  useAndroidBackButton(onClose);

  return (
    <Screen primaryAction={sendAction}>
      <BackHeader title={title} onBack={onClose} />
      <ScrollContent>
        <FormIntro icon="cellphone-message" message={message} />
        <PhoneField
          control={control}
          name="phone"
          autoFocus={initialPhone === ''}
          readOnly={isPhoneFixed}
          onChange={sendMutation.clearError}
          onSubmitEditing={sendAction.onPress}
        />
        <ServerErrorNotice
          error={sendMutation.error}
          blockedSeconds={sendMutation.blockedSeconds}
        />
        {onUsePassword && (
          <AppButton
            variant="text"
            icon="key-outline"
            label={t('account.password.useInstead')}
            onPress={() => onUsePassword(getValues('phone'))}
            testID="use-password"
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** Sends an SMS code and has `verifyCode` check it. It fills the screen and needs no navigator. */
export function OtpFlow({
  verifyCode,
  onVerified,
  ...phoneStepProps
}: PhoneStepProps & OtpVerification): ReactNode {
  const [phone, setPhone] = useState(phoneStepProps.initialPhone);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipientPhone: string): void {
    setPhone(recipientPhone);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return <OtpPhoneStep {...phoneStepProps} initialPhone={phone} onCodeSent={handleCodeSent} />;
  }
  return (
    <OtpCodeStep
      phone={phone}
      verifyCode={verifyCode}
      onVerified={onVerified}
      onBack={() => setIsCodeSent(false)}
    />
  );
}
