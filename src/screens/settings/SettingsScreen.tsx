import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { useBusiness } from '../../hooks/ledgerQueries';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: business } = useBusiness();
  return (
    <Screen>
      <TabHeader icon="cog-outline" title={t('common.tabs.settings')} />
      <ScrollContent>
        <RowCard>
          <LinkRow
            icon="storefront-outline"
            title={business?.name ?? t('settings.business.title')}
            subtitle={t('settings.business.subtitle')}
            onPress={() => navigation.navigate('BusinessDetails')}
            testID="open-business-details"
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
