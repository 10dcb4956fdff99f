import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field, useInputStyles } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import type { BlockEditor } from '@/hooks/library/use-block-editor';
import type { EditorBlock } from '@/lib/library/sheet-draft';

import { BlockImage } from './block-image';
import { BlockInput } from './block-input';

type BodyFieldProps = {
  blocks: readonly EditorBlock[];
  editor: BlockEditor;
  error: string | undefined;
};

export function BodyField({ blocks, editor, error }: BodyFieldProps): ReactElement {
  const { t } = useTranslation('library');
  const inputStyles = useInputStyles();
  return (
    <Field label={t('editor.body')} error={error}>
      <View style={[inputStyles.box, styles.page, error !== undefined && inputStyles.invalid]}>
        {blocks.map((block) =>
          block.kind === 'image' ? (
            <View key={block.id}>
              <BlockImage block={block} />
              <IconButton
                icon="trash-outline"
                label={t('editor.removePhoto')}
                style={styles.removeButton}
                onPress={() => editor.removeBlock(block.id)}
              />
            </View>
          ) : (
            <BlockInput key={block.id} block={block} editor={editor} />
          ),
        )}
        <Button
          compact
          variant="plain"
          icon="add"
          label={t('editor.addParagraph')}
          style={styles.addButton}
          onPress={editor.appendParagraph}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  page: {
    minHeight: 200,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingTop: 14,
    paddingBottom: SPACING.xs,
  },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  addButton: { marginTop: 'auto' },
});
