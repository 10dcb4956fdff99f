import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SubjectBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { SIZES, SPACING } from '@/constants/theme';
import { LAST_BOX } from '@/lib/chapter/flashcard-schedule';
import type { Flashcard } from '@/lib/chapter/types';

import { FlashcardContent } from './flashcard-content';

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

function CardAction({ icon, label, ...pressableProps }: CardActionProps): ReactElement {
  return (
    <PressableScale aria-label={label} style={styles.action} {...pressableProps}>
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="supporting" color="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </PressableScale>
  );
}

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

  return (
    <View style={styles.face}>
      <View style={styles.row}>
        <SubjectBadge subject={subject} />
        <AppText variant="supporting" color="muted">
          {t('drill.box', { box: card.box, total: LAST_BOX })}
        </AppText>
      </View>
      <FlashcardContent card={card} isFlipped={isFlipped} onFlip={onFlip} />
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

const styles = StyleSheet.create({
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
  action: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
