import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { NumberField } from '../../components/forms/NumberField';
import { InlineNotice } from '../../components/InlineNotice';
import { SwitchRow } from '../../components/SwitchRow';
import { formatReading } from '../../domain/numberFormat';
import { calculateSnfTenths } from '../../domain/pricing';
import { type PriceForm, snfConstantFieldSchema } from './priceForm';

const EXAMPLE_FAT_TENTHS = 40;
const EXAMPLE_CLR_TENTHS = 280;

const snfFormulaSchema = v.object({
  fatCoefficientHundredths: snfConstantFieldSchema,
  snfOffsetHundredths: snfConstantFieldSchema,
});

type Props = { form: PriceForm };

function SnfExample({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation();
  const [coefficientText, offsetText] = useWatch({
    control,
    name: ['fatCoefficient', 'snfOffset'],
  });
  const formula = v.safeParse(snfFormulaSchema, {
    fatCoefficientHundredths: coefficientText,
    snfOffsetHundredths: offsetText,
  });
  if (!formula.success) {
    return null;
  }
  const message = t('prices.examples.snfFromClr', {
    clr: formatReading(EXAMPLE_CLR_TENTHS),
    fat: formatReading(EXAMPLE_FAT_TENTHS),
    snf: formatReading(calculateSnfTenths(formula.output, EXAMPLE_FAT_TENTHS, EXAMPLE_CLR_TENTHS)),
  });
  return <InlineNotice icon="lightbulb-on-outline" message={message} />;
}

/** The switch for typing CLR in place of SNF and, when it is on, the formula's two constants. */
export function SnfFromClrFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isSnfFromClr' });
  return (
    <>
      <RowCard>
        <SwitchRow
          icon="thermometer-lines"
          title={t('prices.snfFromClr.title')}
          subtitle={t('prices.snfFromClr.subtitle')}
          value={field.value}
          onChange={field.onChange}
          testID="isSnfFromClr"
        />
      </RowCard>
      {field.value && (
        <Card>
          <AppText variant="label">{t('prices.snfFromClr.formula')}</AppText>
          <NumberField
            control={form.control}
            name="fatCoefficient"
            label={t('prices.fields.fatCoefficient')}
            nextName="snfOffset"
          />
          <NumberField
            control={form.control}
            name="snfOffset"
            label={t('prices.fields.snfOffset')}
            hint={t('prices.snfFromClr.hint')}
          />
          <SnfExample form={form} />
        </Card>
      )}
    </>
  );
}
