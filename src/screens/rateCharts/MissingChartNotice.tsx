import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { LinkRow } from '../../components/ListRow';

export function MissingChartNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <LinkRow
        icon="table-large"
        tone="warning"
        title={t('rateCharts.empty.title')}
        subtitle={t('rateCharts.subtitle')}
        onPress={() => navigation.navigate('RateCharts')}
        testID="missing-chart-notice"
      />
    </RowCard>
  );
}
