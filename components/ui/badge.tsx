import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type BadgeProps = {
  label: string;
  /** `inverse` sits on a primary card. */
  tone?: ToneName | 'inverse';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

/** In a column it stretches: pass `alignSelf` in `style`, or put it in a row. */
export function Badge({ label, tone = 'slate', icon, style }: BadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = tone === 'inverse' ? 'primary' : tone;
  const backgroundColor = tone === 'inverse' ? colors.onPrimary : tones[tone].surface;
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function SubjectBadge({
  subject,
  style,
}: { subject: string } & Pick<BadgeProps, 'style'>): ReactElement {
  const { label, tone, icon } = getSubjectAppearance(subject);
  return <Badge label={label} tone={tone} icon={icon} style={style} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
