import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SubjectTile } from '@/components/ui/icon-tile';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import type { TestChapter } from '@/hooks/chapter/use-test-chapter';

import { ChapterPicker } from './chapter-picker';

/** The ways to give a chapter to a test that has none: the suggested one, another or a new one. */
export function ChapterLinkPrompt(testChapter: TestChapter): ReactElement {
  const { t } = useTranslation('chapter');
  const [isPicking, setIsPicking] = useState(false);
  const { suggestedChapter, candidates, linkChapter, openNewChapter } = testChapter;

  return (
    <>
      <ListGroup>
        {suggestedChapter && (
          <ListRow
            leading={<SubjectTile subject={suggestedChapter.subject} />}
            title={suggestedChapter.title}
            subtitle={t('link.suggestion')}
            trailing={
              <Button
                compact
                label={t('link.confirm')}
                onPress={() => linkChapter(suggestedChapter.id)}
              />
            }
          />
        )}
        {candidates.length > (suggestedChapter ? 1 : 0) && (
          <ListRow icon="link" title={t('link.choose')} onPress={() => setIsPicking(true)} />
        )}
        <ListRow
          icon="add"
          title={t('link.create')}
          subtitle={t('link.createHint')}
          onPress={openNewChapter}
        />
      </ListGroup>
      <ChapterPicker {...testChapter} visible={isPicking} onClose={() => setIsPicking(false)} />
    </>
  );
}
