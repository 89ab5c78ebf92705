import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BackupHeader, BackupSummary } from '../../api/contract';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import type { LedgerDate } from '../../domain/dates';
import { formatCount } from '../../domain/numberFormat';
import { useToday } from '../../hooks/useToday';
import { formatDateTime, formatRelativeDate } from '../../i18n/formatters';
import type { TextVariant } from '../../styles/typography';
import { BackupCard } from './BackupCard';

const COUNT_ROWS = [
  { countKey: 'customerCount', tableName: 'customers' },
  { countKey: 'entryCount', tableName: 'milk_entries' },
  { countKey: 'paymentCount', tableName: 'payments' },
  { countKey: 'billCount', tableName: 'bills' },
] as const;

const MISSING_VALUE = '–';

type CellProps = { backupText: string; phoneText: string; variant: TextVariant };

function ValueCells({ backupText, phoneText, variant }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.cell, styles.backupCell]}>
        <AppText variant={variant} color="primary" align="center">
          {backupText}
        </AppText>
      </View>
      <View style={styles.cell}>
        <AppText variant={variant} align="center">
          {phoneText}
        </AppText>
      </View>
    </>
  );
}

/** Hidden from screen readers, because the label of each row names its columns. */
function HeadingRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <ValueCells
        backupText={t('backup.restore.backupColumn')}
        phoneText={t('backup.restore.phoneColumn')}
        variant="captionStrong"
      />
    </View>
  );
}

function ComparisonRow({ label, ...cellProps }: CellProps & { label: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t('backup.restore.rowLabel', { label, ...cellProps })}
      role="group"
      style={styles.row}
    >
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      <ValueCells {...cellProps} />
    </View>
  );
}

type Props = {
  icon: IconName;
  backup: BackupHeader;
  /** Null when this phone's ledger cannot be read. */
  phoneSummary: BackupSummary | null;
};

/** A backup's date and counts, beside the counts of this phone's ledger. */
export function BackupComparison({ icon, backup, phoneSummary }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { exportedAt, summary } = backup;

  function formatLastEntry(lastEntryDate?: LedgerDate | null): string {
    return lastEntryDate ? formatRelativeDate(t, lastEntryDate, today) : MISSING_VALUE;
  }

  return (
    <BackupCard
      icon={icon}
      title={formatDateTime(t, exportedAt, today)}
      subtitle={summary.businessName ?? undefined}
    >
      <View>
        <HeadingRow />
        {COUNT_ROWS.map(({ countKey, tableName }) => (
          <ComparisonRow
            key={countKey}
            label={t(`backup.tables.${tableName}`)}
            backupText={formatCount(summary[countKey])}
            phoneText={phoneSummary ? formatCount(phoneSummary[countKey]) : MISSING_VALUE}
            variant="subheading"
          />
        ))}
        <ComparisonRow
          label={t('backup.restore.lastEntry')}
          backupText={formatLastEntry(summary.lastEntryDate)}
          phoneText={formatLastEntry(phoneSummary?.lastEntryDate)}
          variant="captionStrong"
        />
      </View>
    </BackupCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1, alignSelf: 'center', paddingVertical: 8, paddingRight: 4 },
  cell: { justifyContent: 'center', width: '31%', paddingHorizontal: 4, paddingVertical: 10 },
  backupCell: { backgroundColor: colors.primarySoft },
}));
