import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { type BillStatement, getCustomerLanguage } from '../../domain/bills/billStatement';
import type { LanguageCode } from '../../domain/business';
import { GAP } from '../../styles/metrics';
import { BillFooter } from './BillFooter';
import { LanguageChip } from './LanguageChip';
import { StatementList } from './StatementList';

type Props = {
  title: string;
  subtitle?: string;
  /** Stays under the header while the statement changes. */
  toolbar?: ReactNode;
  statement: BillStatement | null;
  /** Shown while `statement` is null. */
  fallback: ReactNode;
};

/** The frame that the bill builder and the bill's own screen share. */
export function StatementScreen({
  title,
  subtitle,
  toolbar,
  statement,
  fallback,
}: Props): ReactNode {
  const [chosenLanguage, setChosenLanguage] = useState<LanguageCode | null>(null);
  const contentProps = statement && {
    statement,
    language: chosenLanguage ?? getCustomerLanguage(statement),
  };
  return (
    <Screen footer={contentProps && <BillFooter {...contentProps} />}>
      <StackHeader title={title} subtitle={subtitle}>
        {contentProps && (
          <View style={styles.language}>
            <LanguageChip value={contentProps.language} onChange={setChosenLanguage} />
          </View>
        )}
      </StackHeader>
      {toolbar}
      {contentProps ? <StatementList {...contentProps} /> : fallback}
    </Screen>
  );
}

const styles = StyleSheet.create({ language: { paddingLeft: 4, paddingRight: GAP } });
