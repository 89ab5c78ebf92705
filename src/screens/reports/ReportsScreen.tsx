import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader icon="chart-box-outline" title={t('common.tabs.reports')} />
    </Screen>
  );
}
