import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { type FieldPath, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '../../components/forms/NumberField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitledCard } from '../../components/TitledCard';
import { CHART_AXES } from '../../domain/rateChart';
import type { ReadingName } from '../../domain/rateCharts/rateChartCells';
import { type ChartFormula, generateRateChart } from '../../domain/rateCharts/rateChartEdits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { GAP } from '../../styles/metrics';
import {
  COLUMN_READINGS,
  DEFAULT_GENERATOR_VALUES,
  generatorFormSchema,
  type GeneratorFormValues,
} from './generatorForm';

type AxisProps = {
  form: UseFormReturn<GeneratorFormValues, unknown, ChartFormula>;
  readingName: ReadingName;
  /** The field after this axis's increment, for the keypad's Next key. */
  nextName?: FieldPath<GeneratorFormValues>;
};

function AxisFields({ form: { control, trigger }, readingName, nextName }: AxisProps): ReactNode {
  const { t } = useTranslation();
  const reading = t(`ledger.readings.${readingName}Tenths`);
  const minimumText = useWatch({ control, name: `${readingName}.minimum` });

  // The error of a reversed range shows under the maximum, whichever end was changed.
  useEffect(() => {
    trigger(`${readingName}.maximum`);
  }, [trigger, readingName, minimumText]);

  return (
    <TitledCard
      icon={readingName === 'fat' ? 'water-percent' : 'thermometer-lines'}
      title={reading}
    >
      <NumberField
        control={control}
        name={`${readingName}.base`}
        label={t('rateCharts.generator.baseReading', { reading })}
        nextName={`${readingName}.increment`}
      />
      <NumberField
        control={control}
        name={`${readingName}.increment`}
        label={t(`rateCharts.generator.increments.${readingName}`)}
        nextName={nextName}
      />
      <View style={styles.range}>
        <NumberField
          control={control}
          name={`${readingName}.minimum`}
          label={t('rateCharts.generator.minimum', { reading })}
          nextName={`${readingName}.maximum`}
          style={styles.rangeEnd}
        />
        <NumberField
          control={control}
          name={`${readingName}.maximum`}
          label={t('rateCharts.generator.maximum', { reading })}
          nextName={nextName}
          style={styles.rangeEnd}
        />
      </View>
    </TitledCard>
  );
}

export function RateChartGeneratorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const form = useSchemaForm(generatorFormSchema, DEFAULT_GENERATOR_VALUES);
  const { control, formState } = form;
  const columnReading = COLUMN_READINGS[form.watch('axes')];

  // Under the preview, this screen is removed only after its chart is saved.
  useDiscardGuard(formState.isDirty && isFocused);
  // A change of axes can remove the field that the keypad is typing into.
  useEffect(closeKeypad, [closeKeypad, columnReading]);

  const previewAction = {
    label: t('rateCharts.generator.preview'),
    onPress: form.handleSubmit(formula =>
      navigation.navigate('RateChartPreview', { charts: [generateRateChart(formula)] }),
    ),
    isDisabled: !formState.isValid,
    testID: 'preview-chart',
  };

  return (
    <Screen primaryAction={previewAction}>
      <StackHeader
        title={t('rateCharts.generator.title')}
        subtitle={t('rateCharts.generator.subtitle')}
      />
      <ScrollContent>
        <SegmentedField
          control={control}
          name="axes"
          label={t('rateCharts.generator.axes')}
          options={CHART_AXES.map(axes => ({ value: axes, label: t(`rateCharts.axes.${axes}`) }))}
        />
        <NumberField
          control={control}
          name="baseRate"
          label={t('rateCharts.generator.baseRate')}
          nextName="fat.base"
          size="large"
        />
        <AxisFields
          form={form}
          readingName="fat"
          nextName={columnReading ? `${columnReading}.base` : undefined}
        />
        {columnReading && (
          <AxisFields key={columnReading} form={form} readingName={columnReading} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: GAP },
  rangeEnd: { flex: 1 },
});
