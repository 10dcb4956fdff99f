import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type ChoiceTileProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** One option of a radio group, larger than a chip. */
export function ChoiceTile({
  title,
  subtitle,
  icon,
  selected,
  onPress,
  style,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={selected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, selected && styles.selectedTile, style]}
    >
      {icon && <Icon name={icon} size={24} color={selected ? 'primary' : 'muted'} />}
      <AppText
        variant={subtitle ? 'section' : 'bodyStrong'}
        color={selected ? 'primary' : 'text'}
        align="center"
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="supporting" color="muted" align="center">
          {subtitle}
        </AppText>
      ) : null}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: SPACING.md,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    selectedTile: {
      borderColor: colors.primary,
      backgroundColor: colors.tint,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
  }),
);
