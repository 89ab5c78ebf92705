import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { hasApiErrorCode } from '../../api/apiError';
import { passwordRequestSchema } from '../../api/contract';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { showSuccessToast } from '../../components/toasts/showToast';
import { useAccount } from '../../hooks/accountQueries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { PasswordField } from './credentialFields';
import { FormIntro } from './FormIntro';
import { usePhoneCheckedMutation } from './usePhoneCheckedMutation';

const passwordFormSchema = v.message(passwordRequestSchema, 'account.password.lengthRule');

/** Sets or changes the password that signs in to the account. */
export function AccountPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const { control, formState, handleSubmit } = useSchemaForm(passwordFormSchema, { password: '' });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const saveMutation = usePhoneCheckedMutation(
    (services, password: string) => services.account.savePassword(password),
    () => {
      showSuccessToast(t('account.password.saved'));
      closeScreen();
    },
  );
  const isRefused = hasApiErrorCode(saveMutation.error, 'passwordTooCommon');
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(({ password }) => saveMutation.mutate(password)),
    isDisabled: !formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };

  return (
    <Screen primaryAction={saveAction}>
      <StackHeader title={t(`account.password.${account?.hasPassword ? 'change' : 'set'}`)} />
      <ScrollContent>
        <FormIntro icon="key-outline" message={t('account.password.purpose')} />
        <ServerErrorNotice error={isRefused ? null : saveMutation.error} />
        <PasswordField
          control={control}
          name="password"
          autoComplete="new-password"
          autoFocus
          hint={t('account.password.lengthRule')}
          errorText={isRefused ? t('account.errors.passwordTooCommon') : undefined}
          onChange={saveMutation.clearError}
          onSubmitEditing={saveAction.onPress}
        />
        <InlineNotice message={t('account.password.signsOutOthers')} />
      </ScrollContent>
    </Screen>
  );
}
