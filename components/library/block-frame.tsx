import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { splitBoldSpans, type TextBlock, type TextBlockKind } from '@/lib/library/sheet-blocks';

const READING_STYLE: TextStyle = { ...TYPOGRAPHY.body, fontSize: 16, lineHeight: 24 };

export function getBlockTextStyle(kind: TextBlockKind): TextStyle {
  return kind === 'heading' ? TYPOGRAPHY.section : READING_STYLE;
}

export function BlockText({ block }: { block: TextBlock }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      role={block.kind === 'heading' ? 'heading' : undefined}
      style={getBlockTextStyle(block.kind)}
    >
      {splitBoldSpans(block.text).map(({ text, isBold }, index) => (
        <Text key={index} style={isBold && styles.bold}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

/** The bullet or the box around a block's text. Its tree is the same for every kind, which keeps an input focused. */
export function BlockFrame({
  kind,
  children,
}: {
  kind: TextBlockKind;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  return (
    <View style={styles[kind]}>
      {kind === 'listItem' && (
        <AppText aria-hidden color="primary" style={[READING_STYLE, styles.bold]}>
          •
        </AppText>
      )}
      {kind === 'keyPoint' && (
        <View style={styles.keyPointLabel}>
          <Icon name="bulb" size={15} color="ochre" />
          <AppText variant="overline" color="ochre">
            {t('editor.kinds.keyPoint')}
          </AppText>
        </View>
      )}
      <View style={kind === 'listItem' && styles.itemText}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    paragraph: {},
    heading: { marginTop: SPACING.xs },
    listItem: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.xs },
    keyPoint: {
      gap: SPACING.xs,
      marginVertical: SPACING.xs,
      padding: SPACING.md,
      borderRadius: RADII.tile,
      backgroundColor: tones.ochre.surface,
    },
    keyPointLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    itemText: { flex: 1 },
    bold: { fontFamily: FONT_FAMILIES.extraBold },
  }),
);
