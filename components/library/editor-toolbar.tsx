import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { BlockEditor } from '@/hooks/library/use-block-editor';

const MATH_SYMBOLS = [...'²³√π×÷±≤≥≠≈∞→°½∈∥⊥Δαβθ∑∫'];
const KIND_ICONS = [
  ['heading', 'text'],
  ['listItem', 'list'],
  ['keyPoint', 'bulb-outline'],
] as const;

type ToolButtonProps = {
  label: string;
  isActive?: boolean;
  disabled?: boolean;
  children: ReactNode;
  onPress: () => void;
};

function ToolButton({ label, isActive = false, ...pressableProps }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isActive}
      style={[styles.tool, isActive && styles.activeTool]}
      {...pressableProps}
    />
  );
}

function ToolGlyph({ glyph }: { glyph: string }): ReactElement {
  return (
    <AppText variant="section" allowFontScaling={false}>
      {glyph}
    </AppText>
  );
}

type EditorToolbarProps = { editor: BlockEditor; canAddPhoto: boolean; onAddPhoto: () => void };

export function EditorToolbar({
  editor,
  canAddPhoto,
  onAddPhoto,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const [areSymbolsOpen, setAreSymbolsOpen] = useState(false);
  return (
    <View role="toolbar" style={styles.toolbar}>
      {areSymbolsOpen && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.symbols}
        >
          {MATH_SYMBOLS.map((symbol) => (
            <ToolButton key={symbol} label={symbol} onPress={() => editor.insertSymbol(symbol)}>
              <ToolGlyph glyph={symbol} />
            </ToolButton>
          ))}
        </ScrollView>
      )}
      <View style={styles.tools}>
        {KIND_ICONS.map(([kind, icon]) => (
          <ToolButton
            key={kind}
            label={t(`editor.kinds.${kind}`)}
            isActive={editor.activeKind === kind}
            onPress={() => editor.toggleKind(kind)}
          >
            <Icon name={icon} />
          </ToolButton>
        ))}
        <ToolButton label={t('editor.bold')} onPress={editor.toggleBold}>
          <ToolGlyph glyph={t('editor.boldGlyph')} />
        </ToolButton>
        <ToolButton
          label={t('editor.symbols')}
          isActive={areSymbolsOpen}
          onPress={() => setAreSymbolsOpen(!areSymbolsOpen)}
        >
          <ToolGlyph glyph="x²" />
        </ToolButton>
        <ToolButton label={t('editor.addPhoto')} disabled={!canAddPhoto} onPress={onAddPhoto}>
          <Icon name="image-outline" />
        </ToolButton>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    toolbar: {
      padding: 3,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    symbols: { marginBottom: 3, borderBottomWidth: 1, borderBottomColor: colors.divider },
    tools: { flexDirection: 'row' },
    tool: {
      flexGrow: 1,
      minWidth: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
    },
    activeTool: { backgroundColor: colors.tint },
  }),
);
