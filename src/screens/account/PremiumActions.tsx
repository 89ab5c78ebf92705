import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { AppButton } from '../../components/buttons/AppButton';
import { InlineNotice } from '../../components/InlineNotice';
import { ServerErrorNotice } from '../../components/ServerErrorNotice';
import { formatRupees } from '../../domain/numberFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { Billing } from '../../platform/platform';
import type { Session } from '../../services/account/sessionService';
import { InlineQueryFailure } from './InlineQueryFailure';

export function SignInAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsOnline()) {
    return <ServerErrorNotice error={null} />;
  }
  return (
    <AppButton
      icon="login"
      label={t('account.premium.signInFirst')}
      onPress={() => navigation.navigate('SignIn')}
      testID="sign-in"
    />
  );
}

/** Buying and restoring through the app store. */
export function StoreActions({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const offerQuery = useServerQuery(['premiumOffer'], () => billing.getOffer());
  const purchaseMutation = useServerMutation(services => services.premium.purchasePremium(billing));
  const restoreMutation = useServerMutation(services => services.premium.restorePurchase(billing));
  const offer = offerQuery.data;

  function startPurchase(): void {
    restoreMutation.clearError();
    purchaseMutation.mutate();
  }

  function startRestore(): void {
    purchaseMutation.clearError();
    restoreMutation.mutate();
  }

  if (offerQuery.error) {
    return <InlineQueryFailure query={offerQuery} />;
  }
  if (offer === null) {
    return (
      <>
        <InlineNotice
          icon="store-off-outline"
          tone="warning"
          message={t('account.premium.errors.unavailable')}
          testID="store-unavailable"
        />
        <AppButton
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={offerQuery.refetch}
        />
      </>
    );
  }
  return (
    <>
      <ServerErrorNotice error={purchaseMutation.error ?? restoreMutation.error} />
      {offer && (
        <AppText variant="heading" align="center" testID="premium-price">
          {t('account.premium.price', {
            count: offer.durationMonths,
            price: formatRupees(offer.pricePaise),
          })}
        </AppText>
      )}
      <AppButton
        icon="crown-outline"
        label={t('account.premium.buy')}
        onPress={startPurchase}
        isDisabled={!offer || restoreMutation.isPending}
        isLoading={purchaseMutation.isPending}
        testID="buy-premium"
      />
      <AppButton
        variant="text"
        label={t('account.premium.restore')}
        onPress={startRestore}
        isDisabled={purchaseMutation.isPending}
        isLoading={restoreMutation.isPending}
        testID="restore-purchase"
      />
    </>
  );
}

/** In a build without store billing, the server's operator grants premium. */
export function OperatorActions({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const [hasChecked, setHasChecked] = useState(false);
  const checkMutation = useServerMutation(services => services.account.fetchAccount(), {
    onSuccess: () => setHasChecked(true),
    onError: () => setHasChecked(false),
  });
  return (
    <>
      <ServerErrorNotice error={checkMutation.error} />
      {hasChecked && !session.isPremium && (
        <InlineNotice
          tone="warning"
          message={t('account.premium.notGranted')}
          testID="premium-not-granted"
        />
      )}
      <AppButton
        variant="secondary"
        icon="refresh"
        label={t('account.premium.checkAgain')}
        onPress={checkMutation.mutate}
        isLoading={checkMutation.isPending}
        testID="check-premium"
      />
    </>
  );
}
