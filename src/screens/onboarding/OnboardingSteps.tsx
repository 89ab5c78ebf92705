import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badges';
import { AppButton } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { InlineNotice } from '../../components/InlineNotice';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { MOVEMENT_BADGES } from '../../components/ledgerIcons';
import { Logo } from '../../components/Logo';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { applyPreferences } from '../../stores/preferencesStore';
import { GAP } from '../../styles/metrics';
import { PointRateFields } from '../prices/PointRateFields';
import { PriceField } from '../prices/PriceField';
import type { PriceForm } from '../prices/priceForm';
import { PricingModeField } from '../prices/PricingModeField';
import { LanguageGrid } from '../settings/LanguageGrid';
import type { NameForm } from './useOnboardingForms';

const PICTURE_SIZE = 72;

/** `children` is the picture above the title. */
function StepIntroduction({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <View style={styles.introduction}>
      {children}
      <AppText role="heading" variant="display" color="primary" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="input" color="muted">
        {message}
      </AppText>
    </View>
  );
}

export function LanguageStep({ onRestore }: { onRestore: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepIntroduction title={t('common.appName')} message={t('onboarding.tagline')}>
        <Logo size={PICTURE_SIZE} />
      </StepIntroduction>
      <SectionTitle title={t('onboarding.chooseLanguage')} />
      <LanguageGrid onSelect={language => applyPreferences({ language })} />
      <AppButton
        icon="backup-restore"
        label={t('backup.restore.title')}
        onPress={onRestore}
        testID="onboarding-restore"
        variant="text"
      />
    </>
  );
}

export function NameStep({ form, onSubmit }: { form: NameForm; onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepIntroduction title={t('onboarding.name.title')} message={t('onboarding.name.message')}>
        <IconBadge icon="storefront-outline" size={PICTURE_SIZE} />
      </StepIntroduction>
      <TextField
        control={form.control}
        name="businessName"
        label={t('settings.business.name')}
        placeholder={t('onboarding.name.placeholder')}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.handleSubmit(onSubmit)}
        returnKeyType="next"
      />
    </>
  );
}

type PricesStepProps = {
  form: PriceForm;
  isBuying: boolean;
  onChangeIsBuying: (isBuying: boolean) => void;
};

export function PricesStep({ form, isBuying, onChangeIsBuying }: PricesStepProps): ReactNode {
  const { t } = useTranslation();
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const focusField = useKeypad(keypad => keypad.focusField);
  const buyMode = form.watch('buyPricingMode');

  // The selling price is the only field of an owner who does not buy. The keypad would cover the
  // buying fields, or type into one that a change of mode has removed.
  useEffect(() => {
    if (isBuying) {
      closeKeypad();
    } else {
      focusField('sellRate');
    }
  }, [isBuying, buyMode, closeKeypad, focusField]);

  return (
    <>
      <StepIntroduction
        title={t('onboarding.prices.title')}
        message={t('onboarding.prices.message')}
      />
      <NumberField
        control={form.control}
        name="sellRate"
        label={t('prices.fields.sellRate')}
        size="large"
      />
      <RowCard>
        <SwitchRow
          icon={MOVEMENT_BADGES.purchase.icon}
          title={t('onboarding.prices.isBuying')}
          value={isBuying}
          onChange={onChangeIsBuying}
          testID="isBuying"
        />
      </RowCard>
      {isBuying && <PricingModeField form={form} name="buyPricingMode" />}
      {isBuying && buyMode === 'flat' && <PriceField form={form} priceName="buyRate" />}
      {(buyMode === 'fat' || buyMode === 'fatSnf') && (
        <PointRateFields form={form} milkType="mixed" hasSnfRate={buyMode === 'fatSnf'} />
      )}
      {buyMode === 'chart' && <InlineNotice message={t('onboarding.prices.chartHint')} />}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, paddingBottom: 4 },
  title: { marginTop: GAP },
});
