import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { LANGUAGE_CODES, type LanguageCode } from '../../domain/business';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { CARD_RADIUS } from '../../styles/metrics';

/** The eight languages as tiles, with the one on screen selected. */
export function LanguageGrid({
  onSelect,
}: {
  onSelect: (language: LanguageCode) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeLanguage = usePreferencesStore(preferences => preferences.language);
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.grid}>
      {LANGUAGE_CODES.map(language => {
        const isSelected = language === activeLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(language)}
            style={[styles.tile, isSelected && styles.selected]}
            testID={`language-${language}`}
          >
            <View style={styles.names}>
              <AppText variant="heading" color={isSelected ? 'primary' : 'text'}>
                {LANGUAGE_NAMES[language].nativeName}
              </AppText>
              <AppText variant="caption" color="muted">
                {LANGUAGE_NAMES[language].englishName}
              </AppText>
            </View>
            {isSelected && <Icon name="check-circle" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 76,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  names: { flex: 1 },
}));
