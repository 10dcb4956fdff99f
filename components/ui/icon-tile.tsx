import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type IconTileProps = {
  icon: IconName;
  tone?: ToneName;
  size?: number;
};

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].surface }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

export function SubjectTile({ subject, size }: { subject: string; size?: number }): ReactElement {
  const { icon, tone } = getSubjectAppearance(subject);
  return <IconTile icon={icon} tone={tone} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
