import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { DUE_DIRECTIONS, type DueDirection, type DueLists } from '../../domain/reports/dues';
import { useToday } from '../../hooks/useToday';
import { DueDirectionToggle } from './DueDirectionToggle';
import { DueRow } from './DueRow';

const TOP_DUE_COUNT = 10;

export function TopDues({ dueLists }: { dueLists: DueLists }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [selectedDirection, setSelectedDirection] = useState<DueDirection>('toGet');
  const directions = DUE_DIRECTIONS.filter(direction => dueLists[direction].dues.length > 0);
  if (directions.length === 0) {
    return null;
  }
  const direction = directions.includes(selectedDirection) ? selectedDirection : directions[0];
  const seeAllAction = {
    label: t('reports.dues.seeAll'),
    onPress: () => navigation.navigate('Dues', { direction }),
    testID: 'open-dues',
  };
  return (
    <>
      <SectionTitle title={t('reports.dues.top')} action={seeAllAction} />
      {directions.length > 1 && (
        <DueDirectionToggle value={direction} onChange={setSelectedDirection} />
      )}
      <RowCard>
        {dueLists[direction].dues.slice(0, TOP_DUE_COUNT).map((due, dueIndex) => (
          <DueRow key={due.id} due={due} rank={dueIndex + 1} today={today} />
        ))}
      </RowCard>
    </>
  );
}
