import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Figure } from '../../components/Figure';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { useIsShortWindow } from '../../components/layout/ActionLayout';
import { getOptionLabel, OptionPicker } from '../../components/OptionPicker';
import { ProgressBar } from '../../components/ProgressBar';
import { listRouteFilterOptions } from '../../components/routeOptions';
import type { RoundKey } from '../../domain/rounds/round';
import type { RoundProgress } from '../../domain/rounds/roundProgress';
import { formatLitres } from '../../i18n/formatters';
import type { TodayOverview } from '../../services/rounds/todayService';
import { GAP, TOUCH_TARGET_SIZE } from '../../styles/metrics';

type Props = { overview: TodayOverview; onRouteChange: (round: RoundKey) => void };

function RoutePicker({ overview: { round, shiftRoutes }, onRouteChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = listRouteFilterOptions(t, shiftRoutes);
  return (
    <View style={styles.routePicker}>
      <OptionPicker
        label={t('ledger.route')}
        options={options}
        value={round.routeFilter}
        onChange={routeFilter => onRouteChange({ ...round, routeFilter })}
        testID="today-route"
      >
        <View style={styles.route}>
          <Icon name="map-marker-path" color="onHero" />
          <AppText variant="subheading" color="onHero" numberOfLines={2} style={styles.shrinking}>
            {getOptionLabel(options, round.routeFilter)}
          </AppText>
          <Icon name="chevron-down" color="onHero" />
        </View>
      </OptionPicker>
    </View>
  );
}

function LitreSummary({ progress }: { progress: RoundProgress }): ReactNode {
  const { t } = useTranslation();
  const { neededCentilitres, remainingCentilitres } = progress;
  const isDelivered = remainingCentilitres === 0;
  const litres = formatLitres(t, neededCentilitres);
  return (
    <View style={styles.litres}>
      <AppText variant="caption" color="heroCaption">
        {t(isDelivered ? 'today.litresDelivered' : 'today.litresNeeded', { litres })}
      </AppText>
      {!isDelivered && remainingCentilitres < neededCentilitres && (
        <AppText variant="captionStrong" color="onHero">
          {t('today.litresRemaining', { litres: formatLitres(t, remainingCentilitres) })}
        </AppText>
      )}
    </View>
  );
}

function ProgressSummary({ progress }: { progress: RoundProgress }): ReactNode {
  const { t } = useTranslation();
  const { doneCount, dueCount } = progress;
  const caption = t('today.progress', { count: dueCount });
  return (
    <View style={styles.progress}>
      <View style={styles.count} testID="round-progress">
        <Figure value={doneCount} size="hero" color="onHero" />
        <AppText color="heroCaption" style={styles.shrinking}>
          {caption}
        </AppText>
      </View>
      <ProgressBar
        isOnHero
        label={`${doneCount} ${caption}`}
        completedCount={doneCount}
        totalCount={dueCount}
      />
      {progress.neededCentilitres > 0 && <LitreSummary progress={progress} />}
    </View>
  );
}

function RoundActions({ overview }: Pick<Props, 'overview'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {overview.visits.length > 0 && (
        <AppButton
          variant="hero"
          icon="playlist-edit"
          label={t('bulkEntry.title')}
          onPress={() => navigation.navigate('BulkEntry', overview.round)}
          testID="open-bulk-entry"
        />
      )}
      {overview.hasFarmers && (
        <AppButton
          variant="heroSecondary"
          icon="human-queue"
          label={t('today.queue')}
          onPress={() => navigation.navigate('Queue', overview.round)}
          testID="open-queue"
        />
      )}
    </ButtonRow>
  );
}

/** In a short window the actions sit beside the progress, where they need no scrolling. */
export function RoundHero({ overview, onRouteChange }: Props): ReactNode {
  const isShortWindow = useIsShortWindow();
  const columnStyle = [styles.stack, isShortWindow && styles.column];
  const hasVisits = overview.visits.length > 0;
  return (
    <HeroCard>
      <View style={[styles.stack, isShortWindow && styles.columns]}>
        <View style={columnStyle}>
          <RoutePicker overview={overview} onRouteChange={onRouteChange} />
          {hasVisits && <ProgressSummary progress={overview.progress} />}
        </View>
        {(hasVisits || overview.hasFarmers) && (
          <View style={columnStyle}>
            <RoundActions overview={overview} />
          </View>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  // The touch target extends into the card's padding, so that the label aligns with its edge.
  routePicker: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -10 },
  route: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET_SIZE },
  progress: { gap: 8 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  litres: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  shrinking: { flexShrink: 1 },
});
