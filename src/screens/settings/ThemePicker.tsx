import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon, type IconName } from '../../components/Icon';
import { THEME_PREFERENCES, type ThemePreference } from '../../domain/business';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { CONTROL_RADIUS, ROW_HEIGHT } from '../../styles/metrics';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  light: 'white-balance-sunny',
  dark: 'weather-night',
  system: 'cellphone',
};

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeTheme = usePreferencesStore(preferences => preferences.theme);
  const saveMutation = useLedgerMutation((services, theme: ThemePreference) =>
    services.business.saveSettings({ theme }),
  );
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.row}>
      {THEME_PREFERENCES.map(theme => {
        const isSelected = theme === activeTheme;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => saveMutation.mutate(theme)}
            style={[styles.tile, isSelected && styles.selected]}
            testID={`theme-${theme}`}
          >
            <Icon name={THEME_ICONS[theme]} color={color} />
            <AppText variant="captionStrong" color={color} align="center">
              {t(`settings.themes.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 14 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: '26%',
    minHeight: ROW_HEIGHT,
    padding: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
