import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../components/buttons/AppButton';
import { IconAction } from '../../components/buttons/IconAction';
import { PILL_RADIUS, ROW_HEIGHT } from '../../styles/metrics';

type Props = { stepIndex: number; stepCount: number; onBack: () => void; onSkip: () => void };

export function OnboardingHeader({ stepIndex, stepCount, onBack, onSkip }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {stepIndex > 0 && (
        <IconAction icon="arrow-left" label={t('common.back')} onPress={onBack} testID="back" />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <AppButton
        label={t('onboarding.skip')}
        onPress={onSkip}
        testID="onboarding-skip"
        variant="text"
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingHorizontal: 4,
  },
  progress: { flex: 1, flexDirection: 'row', gap: 6, paddingLeft: 12 },
  segment: {
    flexShrink: 1,
    width: 36,
    height: 5,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));
