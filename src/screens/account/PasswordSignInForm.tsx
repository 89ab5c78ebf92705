import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { hasApiErrorCode } from '../../api/apiError';
import { type LoginRequest, loginRequestSchema } from '../../api/contract';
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
import { PasswordField, PhoneField } from './credentialFields';
import { FormIntro } from './FormIntro';

const loginFormSchema = v.object({
  phone: createFieldSchema(parsePhoneNumber),
  password: v.message(loginRequestSchema.entries.password, 'required'),
});

type Props = {
  initialPhone: string;
  onSignedIn: () => void;
  onUseCode: (phoneText: string) => void;
};

export function PasswordSignInForm({ initialPhone, onSignedIn, onUseCode }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit } = useSchemaForm(loginFormSchema, {
    phone: initialPhone,
    password: '',
  });
  const { mutate, clearError, isPending, error, blockedSeconds } = useServerMutation(
    (services, credentials: LoginRequest) => services.session.signInWithPassword(credentials),
    { onSuccess: () => onSignedIn() },
  );
  const isRefused = hasApiErrorCode(error, 'invalidCredentials');
  const signInAction = {
    label: t('account.signIn'),
    onPress: handleSubmit(mutate),
    isDisabled: !formState.isValid || blockedSeconds > 0,
    isLoading: isPending,
    testID: 'submit-password',
  };

  function switchToCode(): void {
    onUseCode(getValues('phone'));
  }
  useAndroidBackButton(switchToCode);

  return (
    <Screen primaryAction={signInAction}>
      <BackHeader title={t('account.password.useInstead')} onBack={switchToCode} />
      <ScrollContent>
        <FormIntro icon="key-outline" message={t('account.password.signInMessage')} />
        <ServerErrorNotice error={isRefused ? null : error} blockedSeconds={blockedSeconds} />
        <PhoneField
          control={control}
          name="phone"
          autoFocus={initialPhone === ''}
          onChange={clearError}
        />
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          autoFocus={initialPhone !== ''}
          errorText={isRefused ? t('account.errors.invalidCredentials') : undefined}
          onChange={clearError}
          onSubmitEditing={signInAction.onPress}
        />
        <AppButton
          variant="text"
          icon="cellphone-message"
          label={t('account.code.useInstead')}
          onPress={switchToCode}
          testID="use-code"
        />
      </ScrollContent>
    </Screen>
  );
}
