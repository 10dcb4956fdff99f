import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { runAfterModalDismissal } from '@/components/ui/overlay-modal';

/** Asks before any way of leaving the screen while the quiz has unsaved answers. */
export function QuitQuizDialog({
  hasUnsavedAnswers,
}: {
  hasUnsavedAnswers: boolean;
}): ReactElement {
  const { t } = useTranslation('study');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedAnswers, ({ data }) => setBlockedAction(data.action));

  function quitQuiz(): void {
    setBlockedAction(undefined);
    if (blockedAction) runAfterModalDismissal(() => navigation.dispatch(blockedAction));
  }

  return (
    <ConfirmDialog
      destructive
      visible={blockedAction !== undefined}
      title={t('quiz.quit.title')}
      message={t('quiz.quit.message')}
      confirmLabel={t('quiz.quit.confirm')}
      cancelLabel={t('quiz.quit.cancel')}
      onConfirm={quitQuiz}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
