import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AdBannerContent } from '../../api/contract';
import { usePlatform } from '../../hooks/useServices';
import { GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { StatusTag } from '../StatusTag';
import { showErrorToast } from '../toasts/showToast';

export function AdCard({ title, text, linkUrl }: AdBannerContent): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = usePlatform();
  const content = (
    <View style={styles.content}>
      <StatusTag label={t('account.adLabel')} tone="warning" />
      <View style={styles.text}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {title}
        </AppText>
        {text ? (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {text}
          </AppText>
        ) : null}
      </View>
      {linkUrl ? <Icon name="open-in-new" size={18} color="muted" /> : null}
    </View>
  );
  return (
    <View style={styles.bar} testID="ad-banner">
      {linkUrl ? (
        <Touchable role="link" onPress={() => links.openUrl(linkUrl).catch(showErrorToast)}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: GAP,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
  text: { flex: 1 },
}));
