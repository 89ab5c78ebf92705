import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader icon="calendar-check-outline" title={t('common.tabs.today')} />
    </Screen>
  );
}
