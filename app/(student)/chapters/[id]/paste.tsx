import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { FlashcardRow } from '@/components/chapter/study/flashcard-row';
import { PastedListForm } from '@/components/chapter/study/pasted-list-form';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useFlashcardActions } from '@/hooks/chapter/use-flashcard-actions';
import { useDraft } from '@/hooks/sync/use-draft';
import { useExclusiveAction } from '@/hooks/sync/use-exclusive-action';
import { parsePastedList, planCardImport, type ListSeparator } from '@/lib/chapter/pasted-list';

export default function PasteListScreen(): ReactElement {
  const { t } = useTranslation('study');
  const { showToast } = useToast();
  const runExclusively = useExclusiveAction();
  const { chapter, studySet } = useOpenChapter();
  const { addCards } = useFlashcardActions();
  const [text = '', setText] = useDraft<string>(`pasted-list.${chapter.id}`);
  const [separator, setSeparator] = useState<ListSeparator>();
  const [isReversed, setIsReversed] = useState(false);

  const list = useMemo(() => parsePastedList(text, separator), [text, separator]);
  const plan = planCardImport(list.cards, studySet.flashcards, isReversed);
  const count = plan.newCards.length;

  async function importCards(): Promise<void> {
    if (!(await addCards(chapter.id, plan.newCards))) return;
    setText(undefined);
    showToast({ message: t('cards.added', { count }) });
    navigateBack();
  }

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={t('paste.title')} subtitle={chapter.title} />}
      footer={
        <Button
          disabled={count === 0}
          label={t('paste.submit', { count })}
          onPress={() => runExclusively(importCards)}
        />
      }
    >
      <FlatList
        data={plan.newCards}
        renderItem={({ item }) => <FlashcardRow card={item} />}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <PastedListForm
            text={text}
            list={list}
            plan={plan}
            onChangeText={(newText) => setText(newText || undefined)}
            onChangeSeparator={setSeparator}
            onReverse={() => setIsReversed(!isReversed)}
          />
        }
      />
    </Screen>
  );
}
