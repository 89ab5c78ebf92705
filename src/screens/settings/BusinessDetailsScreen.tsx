import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryFallback } from '../../components/states/QueryContent';
import { showSuccessToast } from '../../components/toasts/showToast';
import type { Business } from '../../domain/business';
import {
  allowEmpty,
  parseName,
  parseNote,
  parsePhoneNumber,
  parseUpiId,
} from '../../domain/inputParsers';
import { createFieldSchema } from '../../domain/schemas';
import { useBusiness } from '../../hooks/ledgerQueries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { ScreenProps } from '../../navigation/screenParams';

const businessFormSchema = v.object({
  name: createFieldSchema(allowEmpty(parseName)),
  address: createFieldSchema(allowEmpty(parseNote)),
  phone: createFieldSchema(allowEmpty(parsePhoneNumber)),
  upiId: createFieldSchema(allowEmpty(parseUpiId)),
});

type FormProps = { business: Business; focusesUpiId?: boolean };

function BusinessDetailsForm({ business, focusesUpiId }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(businessFormSchema, {
    name: business.name ?? '',
    address: business.address ?? '',
    phone: business.phone ?? '',
    upiId: business.upiId ?? '',
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const saveMutation = useLedgerMutation(
    (services, details: v.InferOutput<typeof businessFormSchema>) =>
      services.business.saveSettings(details),
    {
      onSuccess: () => {
        showSuccessToast(t('settings.business.saved'));
        closeScreen();
      },
    },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(saveMutation.mutate),
    isDisabled: !formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };

  return (
    <Screen primaryAction={saveAction}>
      <StackHeader
        title={t('settings.business.title')}
        subtitle={t('settings.business.subtitle')}
      />
      <ScrollContent>
        <TextField
          control={control}
          name="name"
          label={t('settings.business.name')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="address"
          label={t('settings.business.address')}
          isOptional
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          label={t('settings.business.phone')}
          isOptional
          inputMode="tel"
        />
        <TextField
          control={control}
          name="upiId"
          label={t('settings.business.upiId')}
          hint={t('settings.business.upiIdHint')}
          isOptional
          autoCapitalize="none"
          autoFocus={focusesUpiId}
          inputMode="email"
        />
      </ScrollContent>
    </Screen>
  );
}

export function BusinessDetailsScreen({ route }: ScreenProps<'BusinessDetails'>): ReactNode {
  const { t } = useTranslation();
  const businessQuery = useBusiness();
  if (businessQuery.data) {
    return <BusinessDetailsForm business={businessQuery.data} {...route.params} />;
  }
  return (
    <Screen>
      <StackHeader title={t('settings.business.title')} />
      <QueryFallback query={businessQuery} />
    </Screen>
  );
}
