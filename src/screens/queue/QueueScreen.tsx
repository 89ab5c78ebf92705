import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/buttons/AppButton';
import { IconAction } from '../../components/buttons/IconAction';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import type { Customer } from '../../domain/customer';
import type { Shift } from '../../domain/milk';
import type { FarmerQueue } from '../../domain/rounds/queue';
import type { DatedShift } from '../../domain/rounds/round';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatShortDate, joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { RateCard } from '../entries/RateCard';
import { FarmerField } from './FarmerField';
import { FarmerPicker } from './FarmerPicker';
import { LastSaveCard } from './LastSaveCard';
import { LatestEntries } from './LatestEntries';
import { QueueFields } from './QueueFields';
import { QueueProgress } from './QueueProgress';
import { useCloseAfterShift } from './useCloseAfterShift';
import { useQueueEntry } from './useQueueEntry';

function QueueHeader({ date, shift, children }: PropsWithChildren<DatedShift>): ReactNode {
  const { t } = useTranslation();
  const subtitle = joinDetails(t(`ledger.shifts.${shift}`), formatShortDate(t, date));
  return (
    <StackHeader title={t('queue.title')} subtitle={subtitle}>
      {children}
    </StackHeader>
  );
}

function QueueForm({ queue }: { queue: FarmerQueue }): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const entry = useQueueEntry(queue);
  const { farmer, form, lastSave, submitEntry } = entry;
  const [pickerMode, setPickerMode] = useState<'search' | 'browse' | null>(null);
  const showAllFarmers = useCallback(() => {
    closeKeypad();
    setPickerMode('browse');
  }, [closeKeypad]);

  useDiscardGuard(form.formState.isDirty);
  useEffect(() => focusField('number'), [focusField]);

  function searchFarmers(): void {
    closeKeypad();
    setPickerMode('search');
  }

  function pickFarmer(pickedFarmer: Customer): void {
    setPickerMode(null);
    entry.selectFarmer(pickedFarmer);
  }

  if (pickerMode) {
    return (
      <FarmerPicker
        queue={queue}
        autoFocus={pickerMode === 'search'}
        onSelect={pickFarmer}
        onClose={() => setPickerMode(null)}
      />
    );
  }

  const saveAction = {
    label: t('common.save'),
    onPress: submitEntry,
    isDisabled: !farmer || !form.input.measurements,
    isLoading: entry.isSaving,
    testID: 'save',
  };
  return (
    <Screen primaryAction={saveAction}>
      <QueueHeader date={queue.date} shift={queue.shift}>
        <IconAction
          icon="magnify"
          label={t('queue.findFarmer')}
          onPress={searchFarmers}
          testID="find-farmer"
        />
      </QueueHeader>
      {/* Outside the scrolling content, so that the name is in view at Save on any screen. */}
      <FarmerField queue={queue} entry={entry} />
      {/* The key scrolls back to the top after each save. */}
      <ScrollContent key={entry.id}>
        <QueueFields queue={queue} entry={entry} />
        {farmer && (
          <View style={styles.rate}>
            <RateCard form={form} isNewEntry onSubmit={submitEntry} />
          </View>
        )}
        <QueueProgress
          queue={queue}
          onSelectFarmer={entry.selectFarmer}
          onShowAll={showAllFarmers}
        />
        {!farmer && <LatestEntries queue={queue} />}
      </ScrollContent>
      {!farmer && lastSave && <LastSaveCard save={lastSave} onUndo={entry.undoSave} />}
    </Screen>
  );
}

function NoFarmers({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusPage
      icon="account-group-outline"
      title={t('queue.empty.title')}
      message={t('queue.empty.message')}
    >
      <AppButton
        icon="account-plus-outline"
        label={t('queue.empty.action')}
        onPress={() => navigation.navigate('CustomerForm', { shift })}
      />
    </StatusPage>
  );
}

export function QueueScreen({ route: { params } }: ScreenProps<'Queue'>): ReactNode {
  const query = useLedgerQuery(['queue', params], services => services.queue.getQueue(params));
  useCloseAfterShift();
  if (query.isSuccess && query.data.farmers.length > 0) {
    return <QueueForm queue={query.data} />;
  }
  return (
    <Screen>
      <QueueHeader date={params.date} shift={params.shift} />
      <QueryContent
        query={query}
        skeleton={<LoadingSkeleton cardHeights={[60, 76, 76]} rowCount={3} />}
      >
        {() => <NoFarmers shift={params.shift} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The card brings its own margins.
  rate: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -8 },
});
