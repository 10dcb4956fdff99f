import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IllustrationName } from '@/components/ui/illustration';
import { Notice } from '@/components/ui/notice';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { GenerationState } from '@/lib/chapter/generation-state';

export type GenerationAction = 'correct' | 'retry' | 'addPages' | 'writeCards' | 'openLesson';

type GenerationStatusProps = {
  state: GenerationState;
  /** Shows a notice, above the cards that the chapter already has. */
  compact: boolean;
  onAction: (action: GenerationAction) => void;
};

const PRESENTATIONS: Record<
  GenerationState,
  { illustration: IllustrationName; actions: GenerationAction[] }
> = {
  generating: { illustration: 'chapters', actions: [] },
  needsCorrection: { illustration: 'agenda', actions: ['correct'] },
  tooThin: { illustration: 'noResults', actions: ['writeCards', 'addPages'] },
  tooLong: { illustration: 'library', actions: ['openLesson'] },
  failed: { illustration: 'error', actions: ['retry'] },
  empty: { illustration: 'chapters', actions: ['writeCards', 'addPages'] },
};

const ACTION_ICONS: Record<GenerationAction, IconName> = {
  correct: 'eye-outline',
  retry: 'refresh',
  addPages: 'camera-outline',
  writeCards: 'pencil',
  openLesson: 'document-text-outline',
};

/** Says why a chapter's workshops are not ready, and what to do about it. */
export function GenerationStatus({
  state,
  compact,
  onAction,
}: GenerationStatusProps): ReactElement {
  const { t } = useTranslation('chapter');
  const { colors } = useTheme();
  const { illustration, actions } = PRESENTATIONS[state];
  const title = t(`generation.${state}.title`);
  const message = t(`generation.${state}.message`);
  const isGenerating = state === 'generating';
  const [mainButton, secondaryButton] = actions.map((action) => ({
    label: t(`generation.actions.${action}`),
    icon: ACTION_ICONS[action],
    onPress: () => onAction(action),
  }));

  if (compact) {
    return (
      <Notice
        tone={isGenerating ? 'primary' : 'warning'}
        icon={isGenerating ? 'sparkles' : undefined}
        title={title}
        message={message}
      >
        {mainButton && <Button compact {...mainButton} style={styles.noticeButton} />}
      </Notice>
    );
  }
  return (
    <View style={styles.status}>
      <EmptyState
        compact
        illustration={illustration}
        title={title}
        message={message}
        action={mainButton}
        secondaryAction={secondaryButton}
      >
        {isGenerating && (
          <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  noticeButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
