import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SubjectBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { LAST_BOX } from '@/lib/chapter/flashcard-schedule';
import type { Flashcard } from '@/lib/chapter/types';

type FlashcardFaceProps = {
  card: Flashcard;
  subject: string;
  isFlipped: boolean;
  canUndo: boolean;
  onFlip: () => void;
  onUndo: () => void;
  onEdit: () => void;
};

type CardActionProps = PressableScaleProps & { icon: IconName; label: string };

/** A side longer than this is set smaller, so that it fits the card without scrolling. */
const MAX_LARGE_TEXT_LENGTH = 110;

function CardAction({ icon, label, ...pressableProps }: CardActionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale aria-label={label} style={styles.action} {...pressableProps}>
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="supporting" color="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** The back is not rendered until the flip, so that a screen reader cannot give it away. */
export function FlashcardFace({
  card,
  subject,
  isFlipped,
  canUndo,
  onFlip,
  onUndo,
  onEdit,
}: FlashcardFaceProps): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const styles = useStyles();
  const mainText = isFlipped ? card.back : card.front;
  const isLong = mainText.length > MAX_LARGE_TEXT_LENGTH;

  return (
    <View style={styles.face}>
      <View style={styles.row}>
        <SubjectBadge subject={subject} />
        <AppText variant="supporting" color="muted">
          {t('drill.box', { box: card.box, total: LAST_BOX })}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Pressable
          role="button"
          accessibilityHint={t('drill.flipHint')}
          onPress={onFlip}
          style={styles.texts}
        >
          {isFlipped && (
            <>
              <AppText color="muted" align="center" style={styles.question}>
                {card.front}
              </AppText>
              <View style={styles.divider} />
            </>
          )}
          <AppText
            variant="hero"
            align="center"
            style={isLong ? styles.longText : styles.shortText}
          >
            {mainText}
          </AppText>
        </Pressable>
      </ScrollView>
      <View style={styles.row}>
        <CardAction
          icon="arrow-undo"
          label={t('common:actions.undo')}
          disabled={!canUndo}
          onPress={onUndo}
        />
        <CardAction icon="pencil" label={t('common:actions.edit')} onPress={onEdit} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    face: {
      flex: 1,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.xl,
      paddingBottom: SPACING.sm,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    scrollContent: { flexGrow: 1 },
    texts: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    question: { fontSize: 17, lineHeight: 24 },
    divider: { width: 44, height: 2, borderRadius: RADII.pill, backgroundColor: colors.divider },
    shortText: { fontSize: 24, lineHeight: 32 },
    longText: { fontSize: TYPOGRAPHY.section.fontSize, lineHeight: 26 },
    action: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  }),
);
