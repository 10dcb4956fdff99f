import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceTile } from '@/components/account/choice-tile';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { THEME_PREFERENCES, useThemePreference } from '@/contexts/theme-context';

const ICONS = { system: 'contrast', light: 'sunny', dark: 'moon' } as const;
const MIN_TILE_WIDTH = 84;

export function AppearancePicker(): ReactElement {
  const { t } = useTranslation('profile');
  const { preference, setPreference } = useThemePreference();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.group}>
      <SectionHeader variant="overline" title={t('groups.appearance')} />
      <View role="radiogroup" aria-label={t('groups.appearance')} style={styles.choices}>
        {THEME_PREFERENCES.map((choice) => (
          <ChoiceTile
            key={choice}
            title={t(`appearance.${choice}`)}
            icon={choice === preference ? ICONS[choice] : `${ICONS[choice]}-outline`}
            selected={choice === preference}
            onPress={() => setPreference(choice)}
            style={[styles.choice, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1 },
});
