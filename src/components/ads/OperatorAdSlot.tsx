import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasApiErrorCode } from '../../api/apiError';
import { useServerQuery } from '../../hooks/useServerQuery';
import { AppText } from '../AppText';
import { StatusTag } from '../StatusTag';
import { AdCard } from './AdCard';

const BANNER_STALE_TIME_MS = 60 * 60 * 1000;

/** Labelled as the ad, so that nobody reads it as the ledger needing a connection. */
export function OfflineAdLine(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.line} testID="ad-offline">
      <StatusTag label={t('account.adLabel')} tone="neutral" />
      <AppText variant="caption" color="muted">
        {t('common.needsInternet')}
      </AppText>
    </View>
  );
}

/** The release's ad slot: the banner that the server's operator has configured, if any. */
export function OperatorAdSlot(): ReactNode {
  const { data: banner, error } = useServerQuery(
    ['adBanner'],
    services => services.account.fetchAdBanner(),
    { staleTimeMs: BANNER_STALE_TIME_MS },
  );
  if (hasApiErrorCode(error, 'needsInternet')) {
    return <OfflineAdLine />;
  }
  return banner ? <AdCard {...banner} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 4,
    backgroundColor: colors.background,
  },
}));
