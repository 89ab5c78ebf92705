import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../../components/Figure';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { InlineNotice } from '../../components/InlineNotice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stat, StatStrip } from '../../components/StatStrip';
import { CUSTOMER_TYPES } from '../../domain/customer';
import {
  IMPORT_GROUPS,
  type ImportGroup,
  type ImportRow,
  listNewRoutes,
  needsMilkTypes,
} from '../../domain/customerImport/importPreview';
import type { ImportSource } from '../../services/customers/customerImportService';
import { GAP } from '../../styles/metrics';
import type { ImportSelection } from './useImportSelection';

const GROUP_COLORS = { invalid: 'error', duplicate: 'warning', new: 'moneyIn' } as const;
const MAX_LISTED_NAME_COUNT = 12;

function joinNames(names: string[]): string {
  const distinctNames = [...new Set(names)];
  const listedNames = distinctNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return distinctNames.length > MAX_LISTED_NAME_COUNT ? `${listedNames}, …` : listedNames;
}

type Props = {
  source: ImportSource;
  selection: ImportSelection;
  rowsByGroup: Map<ImportGroup, ImportRow[]>;
};

/** The count of each group, and everything that the import does besides adding customers. */
export function ImportSummary({ source, selection, rowsByGroup }: Props): ReactNode {
  const { t } = useTranslation();
  const { selectedCustomers, defaultType, setDefaultType } = selection;
  const { unusedHeadings } = source.table;
  const newRouteNames = listNewRoutes(selectedCustomers, source.routes).map(route => route.name);
  const enablesMilkTypes = !source.priceSettings.hasMilkTypes && needsMilkTypes(selectedCustomers);
  const typeOptions = CUSTOMER_TYPES.map(type => ({
    value: type,
    label: t(`ledger.customerGroups.${type}`),
  }));
  return (
    <View style={styles.summary}>
      <StatStrip>
        {IMPORT_GROUPS.map(group => (
          <Stat key={group} label={t(`customerImport.groups.${group}`)}>
            <Figure
              value={rowsByGroup.get(group)?.length ?? 0}
              size="large"
              color={rowsByGroup.has(group) ? GROUP_COLORS[group] : 'muted'}
              testID={`import-count-${group}`}
            />
          </Stat>
        ))}
      </StatStrip>
      {defaultType && (
        <FieldFrame label={t('customerImport.defaultType')}>
          <SegmentedControl
            label={t('customerImport.defaultType')}
            options={typeOptions}
            value={defaultType}
            onChange={setDefaultType}
            testID="default-type"
          />
        </FieldFrame>
      )}
      {newRouteNames.length > 0 && (
        <InlineNotice
          icon="map-marker-path"
          message={t('customerImport.newRoutes', { names: joinNames(newRouteNames) })}
        />
      )}
      {enablesMilkTypes && (
        <InlineNotice icon="cow" message={t('customerImport.enablesMilkTypes')} />
      )}
      {unusedHeadings.length > 0 && (
        <InlineNotice
          icon="table-column-remove"
          tone="warning"
          message={t('customerImport.unusedColumns', { headings: joinNames(unusedHeadings) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: GAP } });
