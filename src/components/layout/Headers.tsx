import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { GAP, ROW_HEIGHT, SCREEN_MARGIN } from '../../styles/metrics';
import type { TextVariant } from '../../styles/typography';
import { AppText } from '../AppText';
import { IconAction } from '../buttons/IconAction';
import { Icon, type IconName } from '../Icon';

/** A longer title takes a smaller font, to fit two lines of a small screen. */
const MAX_LARGE_TITLE_LENGTH = 24;

/** `children` are the actions at the end of the header. */
type HeaderProps = PropsWithChildren<{ title: string; subtitle?: string }>;

function HeaderText({
  title,
  subtitle,
  variant,
  color,
}: HeaderProps & { variant: TextVariant; color: ColorName }): ReactNode {
  return (
    <View style={styles.text}>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : variant}
        color={color}
        numberOfLines={2}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="muted" numberOfLines={3}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

export function TabHeader({
  icon,
  children,
  ...text
}: HeaderProps & { icon: IconName }): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Icon name={icon} size={26} />
      <HeaderText {...text} variant="title" color="primary" />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A header with a back arrow, for a screen outside the navigator. */
export function BackHeader({
  onBack,
  children,
  ...text
}: HeaderProps & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconAction icon="arrow-left" label={t('common.back')} onPress={onBack} testID="back" />
      <HeaderText {...text} variant="heading" color="primary" />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function StackHeader(props: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return <BackHeader {...props} onBack={navigation.goBack} />;
}

export function SheetHeader({
  leading,
  children,
  ...text
}: HeaderProps & { leading?: ReactNode }): ReactNode {
  return (
    <View style={[styles.header, styles.sheetHeader]}>
      {leading}
      <HeaderText {...text} variant="heading" color="text" />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingLeft: 4,
    paddingRight: 4,
    paddingVertical: 8,
  },
  tabHeader: { gap: GAP, paddingLeft: SCREEN_MARGIN },
  sheetHeader: { gap: GAP, paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
