import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, SPACING } from '@/constants/theme';
import { isBlank, type SheetBlock } from '@/lib/library/sheet-blocks';

import { BlockFrame, BlockText } from './block-frame';
import { BlockImage } from './block-image';

type SheetArticleProps = {
  title: string;
  subject: string;
  grade: string;
  byline: string;
  blocks: readonly SheetBlock[];
  /** Shown between the title and the body. */
  actions?: ReactNode;
};

/** A whole sheet, as readers, its author's preview and moderators all see it. */
export function SheetArticle({
  title,
  subject,
  grade,
  byline,
  blocks,
  actions,
}: SheetArticleProps): ReactElement {
  const { tone, icon, label } = getSubjectAppearance(subject);
  const visibleBlocks = blocks.filter((block) => !isBlank(block));
  return (
    <>
      <Card tone={tone} style={styles.hero}>
        <View style={styles.subjectRow}>
          <Icon name={icon} size={16} color={tone} />
          <AppText variant="overline" color={tone} style={styles.subject}>
            {label}
          </AppText>
          <AppText variant="supportingStrong" color={tone}>
            {grade}
          </AppText>
        </View>
        <AppText role="heading" variant="hero">
          {title}
        </AppText>
        <AppText variant="supporting" color={tone}>
          {byline}
        </AppText>
      </Card>
      {actions}
      {visibleBlocks.length > 0 && (
        <Card style={styles.body}>
          {visibleBlocks.map((block, index) =>
            block.kind === 'image' ? (
              <BlockImage key={index} block={block} />
            ) : (
              <BlockFrame key={index} kind={block.kind}>
                <BlockText block={block} />
              </BlockFrame>
            ),
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.hero },
  subjectRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subject: { flex: 1 },
  body: { gap: SPACING.sm },
});
