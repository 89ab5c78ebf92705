import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/buttons/AppButton';
import { ChipFace, ChipRow } from '../../components/Chip';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { getOptionLabel, OptionPicker } from '../../components/OptionPicker';
import { listRouteFilterOptions } from '../../components/routeOptions';
import type { SelectOption } from '../../components/SegmentedControl';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import type { BatchFilter, BatchPreview } from '../../domain/bills/billDraft';
import { CUSTOMER_TYPES } from '../../domain/customer';
import { ALL_ROUTES } from '../../domain/route';
import { useRoutes } from '../../hooks/ledgerQueries';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatDateRange } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { requestConfirmation } from '../../stores/dialogStore';
import { BatchPreviewList } from './BatchPreviewList';
import { PeriodSelector } from './PeriodSelector';
import { usePeriodForm } from './usePeriodForm';

type BatchCustomerFilter = Omit<BatchFilter, 'period'>;

type FilterProps = { filter: BatchCustomerFilter; onChange: (filter: BatchCustomerFilter) => void };

function BatchFilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const routeOptions = listRouteFilterOptions(t, useRoutes().data ?? []);
  const typeOptions: SelectOption<BatchCustomerFilter['customerType']>[] = [
    { value: 'all', label: t('history.allCustomers') },
    ...CUSTOMER_TYPES.map(value => ({ value, label: t(`ledger.customerGroups.${value}`) })),
  ];
  return (
    <ChipRow>
      <OptionPicker
        label={t('ledger.customer')}
        options={typeOptions}
        value={filter.customerType}
        onChange={customerType => onChange({ ...filter, customerType })}
        testID="batch-customer-type"
      >
        <ChipFace
          icon="account-group-outline"
          label={getOptionLabel(typeOptions, filter.customerType)}
          hasDropdown
        />
      </OptionPicker>
      <OptionPicker
        label={t('ledger.route')}
        options={routeOptions}
        value={filter.routeFilter}
        onChange={routeFilter => onChange({ ...filter, routeFilter })}
        testID="batch-route"
      >
        <ChipFace
          icon="map-marker-path"
          label={getOptionLabel(routeOptions, filter.routeFilter)}
          hasDropdown
        />
      </OptionPicker>
    </ChipRow>
  );
}

/** Makes the bills, or opens the send list once all of them are made. */
function useBatchAction(
  filter: BatchFilter,
  preview: BatchPreview | null,
): ButtonAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issueLabel = t('bills.batch.issue', { count: preview?.drafts.length ?? 0 });
  const issueMutation = useLedgerMutation(services => services.billBatches.issueBatch(filter), {
    onSuccess: openSendList,
  });

  function openSendList(): void {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('BillSendList', filter));
    }
  }

  async function confirmIssue(): Promise<void> {
    const message = formatDateRange(t, filter.period);
    if (
      await requestConfirmation({
        title: t('bills.batch.title'),
        message,
        confirmLabel: issueLabel,
      })
    ) {
      await issueMutation.mutate();
    }
  }

  if (preview?.drafts.length) {
    return {
      icon: 'receipt-text-plus-outline',
      label: issueLabel,
      isLoading: issueMutation.isPending,
      onPress: confirmIssue,
      testID: 'issue-bills',
    };
  }
  if (preview?.issuedCount) {
    return { icon: 'send-outline', label: t('bills.sendList.title'), onPress: openSendList };
  }
  return undefined;
}

export function BillAllScreen({ route }: ScreenProps<'BillAll'>): ReactNode {
  const { t } = useTranslation();
  const form = usePeriodForm();
  const [customerFilter, setCustomerFilter] = useState<BatchCustomerFilter>({
    customerType: route.params?.customerType ?? 'all',
    routeFilter: ALL_ROUTES,
  });
  const filter = { ...customerFilter, period: form.period };
  const previewQuery = useLedgerQuery(['batchPreview', filter], services =>
    services.billBatches.previewBatch(filter),
  );
  const primaryAction = useBatchAction(filter, previewQuery.isSuccess ? previewQuery.data : null);
  return (
    <Screen primaryAction={primaryAction}>
      <StackHeader title={t('bills.batch.title')} />
      <PeriodSelector form={form}>
        <BatchFilterChips filter={customerFilter} onChange={setCustomerFilter} />
      </PeriodSelector>
      <QueryContent query={previewQuery} skeleton={<LoadingSkeleton cardHeights={[130]} />}>
        {preview => <BatchPreviewList preview={preview} filter={filter} />}
      </QueryContent>
    </Screen>
  );
}
