import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScreenBoundary } from '../../components/layout/ScreenBoundary';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { RestoreFlow } from '../backup/RestoreFlow';
import { OnboardingHeader } from './OnboardingHeader';
import { LanguageStep, NameStep, PricesStep } from './OnboardingSteps';
import { useOnboardingForms } from './useOnboardingForms';

const STEPS = ['language', 'name', 'prices'] as const;

export function OnboardingFlow(): ReactNode {
  const { t } = useTranslation();
  const { nameForm, priceForm, isBuying, changeIsBuying, finishMutation } = useOnboardingForms();
  const [stepIndex, setStepIndex] = useState(0);
  const [isRestoring, setIsRestoring] = useState(false);
  const step = STEPS[stepIndex];

  // A new function on each render would subscribe again, and take the back button from the keypad.
  const showPreviousStep = useCallback(() => setStepIndex(index => Math.max(index - 1, 0)), []);
  useAndroidBackButton(stepIndex > 0 ? showPreviousStep : null);

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  const nextAction = {
    label: t('common.next'),
    onPress: showNextStep,
    isDisabled: nameForm.formState.errors.businessName !== undefined && step === 'name',
    testID: 'onboarding-next',
  };
  const finishAction = {
    label: t('onboarding.finish'),
    onPress: finishMutation.mutate,
    isDisabled: !priceForm.formState.isValid,
    isLoading: finishMutation.isPending,
    testID: 'onboarding-finish',
  };

  if (isRestoring) {
    return <RestoreFlow onClose={() => setIsRestoring(false)} />;
  }
  return (
    <ScreenBoundary key={step}>
      <Screen primaryAction={step === 'prices' ? finishAction : nextAction}>
        <OnboardingHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={showPreviousStep}
          onSkip={finishMutation.mutate}
        />
        <ScrollContent>
          {step === 'language' && <LanguageStep onRestore={() => setIsRestoring(true)} />}
          {step === 'name' && <NameStep form={nameForm} onSubmit={showNextStep} />}
          {step === 'prices' && (
            <PricesStep form={priceForm} isBuying={isBuying} onChangeIsBuying={changeIsBuying} />
          )}
        </ScrollContent>
      </Screen>
    </ScreenBoundary>
  );
}
