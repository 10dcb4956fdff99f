import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type ToneName } from '@/constants/theme';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
} & PropsWithChildren;

/** A message within the content: a hint, a warning, or the reason why a save failed. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  children,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Card tone={tone} style={styles.notice}>
      <Icon
        name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')}
        size={18}
        color={tone}
      />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="supportingStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText role={isAlert ? 'alert' : undefined} variant="supporting" color={tone}>
          {message}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  texts: { flex: 1, gap: 2 },
});
