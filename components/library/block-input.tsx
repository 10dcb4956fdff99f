import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useTheme } from '@/contexts/theme-context';
import type { BlockEditor } from '@/hooks/library/use-block-editor';
import { splitBoldSpans, type TextBlock } from '@/lib/library/sheet-blocks';

import { BlockFrame, BlockText, getBlockTextStyle } from './block-frame';

type BlockInputProps = { block: TextBlock & { id: string }; editor: BlockEditor };

/**
 * A native input over a text of the same content, which gives it its height. Outside the focus,
 * that text is the one seen, so that bold words show without their markers.
 */
export function BlockInput({ block, editor }: BlockInputProps): ReactElement {
  const { t } = useTranslation('library');
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const requestedCaret =
    editor.caret?.blockId === block.id && editor.caret.isRequested ? editor.caret : undefined;
  const isFormatted = !isFocused && splitBoldSpans(block.text).some((span) => span.isBold);
  const textStyle = getBlockTextStyle(block.kind);
  const placeholder = t(`editor.placeholders.${block.kind}`);

  useEffect(() => {
    if (requestedCaret) inputRef.current?.focus();
  }, [requestedCaret]);

  return (
    <BlockFrame kind={block.kind}>
      <View aria-hidden style={!isFormatted && styles.invisible}>
        {isFormatted ? (
          <BlockText block={block} />
        ) : (
          <AppText style={textStyle}>{`${block.text || placeholder} `}</AppText>
        )}
      </View>
      <TextInput
        ref={inputRef}
        multiline
        scrollEnabled={false}
        aria-label={t(`editor.kinds.${block.kind}`)}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        value={block.text}
        selection={requestedCaret && { start: requestedCaret.start, end: requestedCaret.end }}
        onChangeText={(text) => editor.changeText(block, text)}
        onSelectionChange={({ nativeEvent }) => editor.moveCaret(block.id, nativeEvent.selection)}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Backspace' && block.text === '' && editor.removeBlock(block.id)
        }
        onFocus={() => {
          setIsFocused(true);
          if (editor.caret?.blockId !== block.id)
            editor.moveCaret(block.id, { start: block.text.length, end: block.text.length });
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          StyleSheet.absoluteFill,
          textStyle,
          styles.input,
          { color: isFormatted ? 'transparent' : colors.text },
        ]}
      />
    </BlockFrame>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
  input: {
    padding: 0,
    paddingTop: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
