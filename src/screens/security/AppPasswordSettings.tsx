import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { RowCard } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { InlineNotice } from '../../components/InlineNotice';
import { LinkRow } from '../../components/ListRow';
import { formatPhoneNumber } from '../../domain/numberFormat';
import type { AppLockOwner } from '../../services/account/appLockService';
import { HeroHeading } from '../account/HeroHeading';

/** For a `HeroCard`. */
export function SetAppPasswordButton({ owner }: { owner: AppLockOwner }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, phone } = owner;
  return (
    <AppButton
      variant="hero"
      icon="lock-outline"
      label={t('security.set')}
      onPress={() =>
        navigation.navigate('AppPassword', { action: 'set', owner: { userId, phone } })
      }
      testID="set-app-password"
    />
  );
}

type Props = { owner: AppLockOwner; hasPassword: boolean };

export function AppPasswordSettings({ owner, hasPassword }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <HeroHeading
          icon={hasPassword ? 'shield-check' : 'lock-open-variant-outline'}
          title={t(hasPassword ? 'security.isOn' : 'security.isOff')}
          caption={t(hasPassword ? 'security.whenAsked' : 'security.unprotected')}
        />
        {!hasPassword && <SetAppPasswordButton owner={owner} />}
      </HeroCard>
      <InlineNotice message={t('security.resetHint', { phone: formatPhoneNumber(owner.phone) })} />
      {hasPassword && (
        <RowCard>
          <LinkRow
            icon="lock-reset"
            title={t('security.change')}
            onPress={() => navigation.navigate('AppPassword', { action: 'change', owner })}
            testID="change-app-password"
          />
          <LinkRow
            icon="lock-open-variant-outline"
            title={t('security.remove')}
            onPress={() => navigation.navigate('AppPassword', { action: 'remove', owner })}
            testID="remove-app-password"
          />
        </RowCard>
      )}
    </>
  );
}
