import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { IconAction } from '../../components/buttons/IconAction';
import type { FieldProps } from '../../components/forms/fieldProps';
import { TextField } from '../../components/forms/TextField';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'> &
  Pick<TextInputProps, 'autoFocus' | 'onChange' | 'onSubmitEditing' | 'readOnly'>;

export function PhoneField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return <TextField {...props} label={t('account.phone')} autoComplete="tel" inputMode="tel" />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & {
    autoComplete: 'current-password' | 'new-password';
    hint?: string;
    errorText?: string;
  },
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      label={t('account.password.label')}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      action={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.password.hide' : 'account.password.show')}
          onPress={() => setIsVisible(!isVisible)}
          testID="show-password"
        />
      }
    />
  );
}
