import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { allowEmpty, parseAmountPaise } from '../../domain/inputParsers';
import { calculateFatRateTenThousandths } from '../../domain/prices';

type Props = { fieldId: string; onCalculate: (fatRateTenThousandths: number) => void };

/** Dairies announce a price per kilogram of fat. Typing it here fills in the fat rate. */
export function FatRateCalculator({ fieldId, onCalculate }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [priceText, setPriceText] = useState('');

  function handleChangeText(text: string): void {
    setPriceText(text);
    const price = parseAmountPaise(text);
    if (price.success) {
      onCalculate(calculateFatRateTenThousandths(price.value));
    }
  }

  if (!isOpen) {
    return (
      <AppButton
        icon="calculator-variant-outline"
        label={t('prices.calculator.open')}
        onPress={() => setIsOpen(true)}
        testID={`open-${fieldId}`}
        variant="secondary"
      />
    );
  }

  const parsedPrice = allowEmpty(parseAmountPaise)(priceText);
  return (
    <FieldFrame
      label={t('prices.calculator.label')}
      hint={t('prices.calculator.hint')}
      issueMessage={parsedPrice.success ? undefined : parsedPrice.errorCode}
    >
      <KeypadInput
        autoFocus
        fieldId={fieldId}
        hasError={!parsedPrice.success}
        label={t('prices.calculator.label')}
        onChangeText={handleChangeText}
        value={priceText}
      />
    </FieldFrame>
  );
}
