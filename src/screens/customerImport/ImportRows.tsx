import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BalanceSummary } from '../../components/BalanceSummary';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusTag } from '../../components/StatusTag';
import type {
  ImportGroup,
  InvalidImportRow,
  ValidImportRow,
} from '../../domain/customerImport/importPreview';
import { joinDetails } from '../../i18n/formatters';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { describeDuplicate, describeImportedCustomer, describeIssue } from './importText';

export function GroupHeading({ group }: { group: ImportGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <SectionTitle title={t(`customerImport.groups.${group}`)} />
      <AppText variant="caption" color="muted">
        {t(`customerImport.groupHints.${group}`)}
      </AppText>
    </View>
  );
}

export function InvalidRow({ row }: { row: InvalidImportRow }): ReactNode {
  const { t } = useTranslation();
  const language = usePreferencesStore(preferences => preferences.language);
  const { rowNumber, name, issues } = row;
  return (
    <ListRow
      title={joinDetails(t('customerImport.rowNumber', { rowNumber }), name)}
      tag={issues.map((issue, issueIndex) => (
        <AppText key={issueIndex} variant="caption" color="error" style={styles.issue}>
          {describeIssue(t, language, issue)}
        </AppText>
      ))}
      leading={<Icon name="alert-circle-outline" size={26} color="error" />}
      testID={`import-row-${rowNumber}`}
    />
  );
}

type SelectableProps = {
  row: ValidImportRow;
  isSelected: boolean;
  onToggle: (row: ValidImportRow) => void;
};

export function SelectableRow({ row, isSelected, onToggle }: SelectableProps): ReactNode {
  const { t } = useTranslation();
  const { rowNumber, customer, duplicate } = row;
  const { name, type, openingReceivablePaise: receivablePaise } = customer;
  const checkbox = isSelected ? (
    <Icon name="checkbox-marked" size={26} />
  ) : (
    <Icon name="checkbox-blank-outline" size={26} color="muted" />
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(row)}
      testID={`import-row-${rowNumber}`}
    >
      <ListRow
        title={joinDetails(duplicate && t('customerImport.rowNumber', { rowNumber }), name)}
        subtitle={describeImportedCustomer(t, customer)}
        tag={duplicate && <StatusTag label={describeDuplicate(t, duplicate)} tone="warning" />}
        leading={checkbox}
        trailing={receivablePaise !== 0 && <BalanceSummary customer={{ type, receivablePaise }} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SCREEN_MARGIN },
  issue: { width: '100%' },
});
