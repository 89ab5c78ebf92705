import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '../../components/buttons/IconAction';
import { Figure, MoneyFigure } from '../../components/Figure';
import { StackHeader } from '../../components/layout/Headers';
import { RowList } from '../../components/layout/RowList';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { Stat, StatStrip } from '../../components/StatStrip';
import type { DueDirection, DueLists } from '../../domain/reports/dues';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { GAP, SCREEN_MARGIN } from '../../styles/metrics';
import { DueDirectionToggle } from './DueDirectionToggle';
import { DueRow } from './DueRow';
import { useDueLists } from './reportQueries';

function DueList({
  direction,
  dueLists,
}: {
  direction: DueDirection;
  dueLists: DueLists;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { dues, totalPaise } = dueLists[direction];
  const isToGet = direction === 'toGet';

  if (dues.length === 0) {
    return (
      <StatusPage
        icon="check-all"
        tone="moneyIn"
        title={t('reports.dues.none')}
        message={t(`reports.dues.noneHint.${direction}`)}
      />
    );
  }
  return (
    <RowList
      data={dues}
      keyExtractor={due => due.id}
      ListHeaderComponent={
        <StatStrip>
          <Stat label={t('ledger.total')}>
            <MoneyFigure
              paise={totalPaise}
              size="medium"
              color={isToGet ? 'moneyIn' : 'moneyOut'}
              testID="dues-total"
            />
          </Stat>
          <Stat label={t('common.tabs.customers')}>
            <Figure value={dues.length} size="medium" />
          </Stat>
        </StatStrip>
      }
      renderItem={({ item: due, index }) => (
        <View style={styles.row}>
          <View style={styles.due}>
            <DueRow due={due} rank={index + 1} today={today} />
          </View>
          {isToGet && (
            <IconAction
              icon="whatsapp"
              label={t('reports.dues.remind', { name: due.name })}
              onPress={() => navigation.navigate('Reminder', { customerId: due.id })}
              testID={`remind-${index + 1}`}
            />
          )}
        </View>
      )}
    />
  );
}

export function DuesScreen({ route }: ScreenProps<'Dues'>): ReactNode {
  const { t } = useTranslation();
  const [direction, setDirection] = useState(route.params.direction);
  const dueListsQuery = useDueLists();
  return (
    <Screen>
      <StackHeader title={t('reports.dues.title')} />
      <View style={styles.toggle}>
        <DueDirectionToggle value={direction} onChange={setDirection} />
      </View>
      <QueryContent query={dueListsQuery}>
        {dueLists => <DueList key={direction} direction={direction} dueLists={dueLists} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
  row: { flexDirection: 'row', alignItems: 'center' },
  due: { flex: 1 },
});
