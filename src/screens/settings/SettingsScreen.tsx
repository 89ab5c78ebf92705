import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { useBusiness, usePriceDefaults, useRoutes } from '../../hooks/ledgerQueries';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { AccountRow, PremiumRow, SecurityRow } from '../account/AccountSettingsRows';
import { BackupRow, DeleteDataRow } from '../backup/BackupSettingsRows';
import { describePriceDefaults } from '../prices/priceSummary';
import { ThemePicker } from './ThemePicker';

/** A summary that has not loaded is left out: the row's own screen reports the failure. */
function BusinessRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: business } = useBusiness();
  const { data: prices } = usePriceDefaults();
  const { data: routes } = useRoutes();
  const usesRateChart = prices?.buyPricingMode === 'chart' || prices?.sellPricingMode === 'chart';
  return (
    <RowCard>
      <LinkRow
        icon="storefront-outline"
        title={business?.name ?? t('settings.business.title')}
        subtitle={t('settings.business.subtitle')}
        onPress={() => navigation.navigate('BusinessDetails', {})}
        testID="open-business-details"
      />
      <LinkRow
        icon="tag-outline"
        title={t('prices.title')}
        subtitle={prices && describePriceDefaults(t, prices)}
        onPress={() => navigation.navigate('Prices')}
        testID="open-prices"
      />
      {usesRateChart && (
        <LinkRow
          icon="table-large"
          title={t('rateCharts.title')}
          subtitle={t('rateCharts.subtitle')}
          onPress={() => navigation.navigate('RateCharts')}
          testID="open-rate-charts"
        />
      )}
      <LinkRow
        icon="map-marker-path"
        title={t('routes.title')}
        subtitle={routes && t('routes.routeCount', { count: routes.length })}
        onPress={() => navigation.navigate('Routes')}
        testID="open-routes"
      />
    </RowCard>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = usePreferencesStore(preferences => preferences.language);
  return (
    <Screen>
      <TabHeader icon="cog-outline" title={t('common.tabs.settings')} />
      <ScrollContent>
        <BusinessRows />
        <RowCard>
          <LinkRow
            icon="translate"
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[language].nativeName}
            onPress={() => navigation.navigate('Language')}
            testID="open-language"
          />
          <ThemePicker />
        </RowCard>
        <RowCard>
          <BackupRow />
          <AccountRow />
          <SecurityRow />
          <PremiumRow />
        </RowCard>
        <RowCard>
          <LinkRow
            icon="information-outline"
            title={t('settings.about.title')}
            subtitle={t('settings.about.subtitle')}
            onPress={() => navigation.navigate('About')}
            testID="open-about"
          />
        </RowCard>
        <RowCard>
          <DeleteDataRow />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
