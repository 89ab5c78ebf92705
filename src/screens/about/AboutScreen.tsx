import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { TitledCard } from '../../components/TitledCard';
import { GAP } from '../../styles/metrics';

function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.identity}>
      <Logo size={64} />
      <View style={styles.text}>
        <AppText variant="title" color="primary">
          {t('common.appName')}
        </AppText>
        <AppText color="muted">
          {t('settings.about.version', { version: appConfig.version })}
        </AppText>
      </View>
    </View>
  );
}

function PrivacyStatement({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <View style={styles.statement}>
      <Icon name={icon} size={20} color="muted" />
      <AppText style={styles.text}>{message}</AppText>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScrollContent>
        <AppIdentity />
        <TitledCard icon="cellphone-lock" tone="moneyIn" title={t('settings.about.stored.title')}>
          <PrivacyStatement icon="notebook-outline" message={t('settings.about.stored.ledger')} />
          <PrivacyStatement icon="lock-outline" message={t('settings.about.stored.appPassword')} />
        </TitledCard>
        <TitledCard icon="send-outline" title={t('settings.about.sent.title')}>
          <PrivacyStatement icon="account-outline" message={t('settings.about.sent.signIn')} />
          <PrivacyStatement
            icon="cloud-upload-outline"
            message={t('settings.about.sent.cloudBackup')}
          />
          <PrivacyStatement icon="bullhorn-outline" message={t('settings.about.sent.ads')} />
          <PrivacyStatement
            icon="share-variant-outline"
            message={t('settings.about.sent.sharing')}
          />
        </TitledCard>
        <RowCard>
          <LinkRow
            icon="license"
            title={t('settings.about.licenses.title')}
            subtitle={t('settings.about.licenses.subtitle')}
            onPress={() => navigation.navigate('Licenses')}
            testID="open-licenses"
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingBottom: 4 },
  // Centres the icon under the card's badge, and aligns the text with the card's title.
  statement: { flexDirection: 'row', gap: 22, paddingLeft: 10 },
  text: { flex: 1 },
});
