import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { StudyTextParts } from '@/lib/chapter/study-text';

type StudyTextProps = {
  parts: StudyTextParts;
  containerStyle?: ViewProps['style'];
  onLayout?: ViewProps['onLayout'];
} & Pick<ComponentProps<typeof AppText>, 'variant' | 'color' | 'align' | 'role' | 'style'>;

/** A question or an answer, between its muted title and note. The text props style the main part. */
export function StudyText({
  parts: { title, main, note },
  containerStyle,
  onLayout,
  ...mainProps
}: StudyTextProps): ReactElement {
  return (
    <View style={[styles.container, containerStyle]} onLayout={onLayout}>
      {title !== '' && (
        <AppText variant="supportingStrong" color="muted" align={mainProps.align}>
          {title}
        </AppText>
      )}
      <AppText {...mainProps}>{main}</AppText>
      {note !== '' && (
        <AppText color="muted" align={mainProps.align}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
