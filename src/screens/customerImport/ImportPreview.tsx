import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/buttons/AppButton';
import { IconAction } from '../../components/buttons/IconAction';
import { StackHeader } from '../../components/layout/Headers';
import { RowList } from '../../components/layout/RowList';
import { Screen } from '../../components/layout/Screen';
import { showSuccessToast } from '../../components/toasts/showToast';
import { groupBy } from '../../domain/collections';
import {
  getImportGroup,
  IMPORT_GROUPS,
  type ImportRow,
} from '../../domain/customerImport/importPreview';
import { type LedgerMutation, useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { ImportSource } from '../../services/customers/customerImportService';
import { GroupHeading, InvalidRow, SelectableRow } from './ImportRows';
import { ImportSummary } from './ImportSummary';
import { useImportSelection } from './useImportSelection';

type Props = { source: ImportSource; pickMutation: LedgerMutation<void> };

export function ImportPreview({ source, pickMutation }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useImportSelection(source);
  const { selectedCustomers, isRowSelected, toggleRow } = selection;
  const count = selectedCustomers.length;
  const rowsByGroup = groupBy(selection.rows, getImportGroup);

  const importMutation = useLedgerMutation(
    services => services.customerImport.importCustomers(selectedCustomers),
    {
      onSuccess: () => {
        showSuccessToast(t('customerImport.added', { count }));
        navigation.goBack();
      },
    },
  );
  const importAction: ButtonAction = {
    icon: 'account-multiple-plus-outline',
    label: t('customerImport.add', { count }),
    onPress: importMutation.mutate,
    isLoading: importMutation.isPending || pickMutation.isPending,
    testID: 'confirm-import',
  };
  const pickAction = {
    icon: 'folder-open-outline',
    label: t('customerImport.chooseAnotherFile'),
    onPress: pickMutation.mutate,
    testID: 'choose-file',
  } as const;

  function renderRow(row: ImportRow): ReactElement {
    const group = getImportGroup(row);
    return (
      <>
        {rowsByGroup.get(group)?.[0] === row && <GroupHeading group={group} />}
        {row.status === 'valid' ? (
          <SelectableRow row={row} isSelected={isRowSelected(row)} onToggle={toggleRow} />
        ) : (
          <InvalidRow row={row} />
        )}
      </>
    );
  }

  return (
    <Screen primaryAction={count > 0 ? importAction : pickAction}>
      <StackHeader title={t('customerImport.title')} subtitle={source.fileName}>
        {count > 0 && <IconAction {...pickAction} />}
      </StackHeader>
      <RowList
        data={IMPORT_GROUPS.flatMap(group => rowsByGroup.get(group) ?? [])}
        keyExtractor={row => String(row.rowNumber)}
        getItemType={row => row.status}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <ImportSummary source={source} selection={selection} rowsByGroup={rowsByGroup} />
        }
        testID="import-rows"
      />
    </Screen>
  );
}
