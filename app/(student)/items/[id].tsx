import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TestChapterSection } from '@/components/chapter/test-chapter-section';
import { HomeworkDetails } from '@/components/planner/homework-details';
import { ItemSheet } from '@/components/planner/item-sheet';
import { ItemSummary } from '@/components/planner/item-summary';
import { MissingRowScreen } from '@/components/planner/missing-row-screen';
import { TestSessions } from '@/components/review-session/test-sessions';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/account/use-profile';
import { useToday } from '@/hooks/dates/use-now';
import { useItem } from '@/hooks/planner/use-item';
import { useItemActions } from '@/hooks/planner/use-item-actions';
import { useSessionActions } from '@/hooks/planner/use-session-actions';
import { useTimetable } from '@/hooks/planner/use-timetable';
import { useExclusiveAction } from '@/hooks/sync/use-exclusive-action';
import { toItemForm } from '@/lib/planner/form-values';
import { buildItemChanges } from '@/lib/planner/patches';
import type { PlannerItem } from '@/lib/planner/planner-types';

type ItemDetailProps = { item: PlannerItem; onRefresh: () => Promise<unknown> };

function ItemDetail({ item, onRefresh }: ItemDetailProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { time_zone: timeZone } = useProfile();
  const today = useToday();
  const { timetable, subjects } = useTimetable();
  const { updateItem, deleteItem } = useItemActions();
  const { openSession, reviewNow } = useSessionActions();
  const runExclusively = useExclusiveAction();
  // The item as the sheet opened: a field that another phone changes meanwhile is not sent back.
  const [editedItem, setEditedItem] = useState<PlannerItem | null>(null);

  async function deleteAndLeave(): Promise<void> {
    if (await deleteItem(item)) navigateBack();
  }

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader
          title={t(`type.${item.type}`)}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                label={t('common:actions.edit')}
                onPress={() => setEditedItem(item)}
              />
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('common:actions.delete')}
                onPress={() => runExclusively(deleteAndLeave)}
              />
            </>
          }
        />
      }
      footer={
        <Button
          variant={item.done ? 'tinted' : 'primary'}
          icon={item.done ? 'arrow-undo' : 'checkmark-circle'}
          label={t(item.done ? 'item.markUndone' : 'item.markDone')}
          haptic="light"
          onPress={() => void updateItem(item, { done: !item.done })}
        />
      }
    >
      <ItemSummary item={item} today={today} />
      {item.type === 'homework' && (
        <HomeworkDetails
          homework={item}
          timetable={timetable}
          today={today}
          onPostpone={(due_date) => void updateItem(item, { due_date })}
          onConvertToTest={() => void updateItem(item, { type: 'test' })}
        />
      )}
      {item.type === 'test' && (
        <TestSessions
          test={item}
          timeZone={timeZone}
          onOpen={openSession}
          onReviewNow={() => runExclusively(() => reviewNow(item))}
        />
      )}
      {item.type === 'test' && <TestChapterSection test={item} />}
      {editedItem && (
        <ItemSheet
          title={t(`form.edit.${editedItem.type}`)}
          initialValues={toItemForm(editedItem)}
          subjects={subjects}
          timetable={timetable}
          today={today}
          onSubmit={(values) => updateItem(item, buildItemChanges(editedItem, values))}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}

export default function ItemScreen(): ReactElement {
  const { t } = useTranslation('planner');
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useItem(id);

  if (result.data) return <ItemDetail item={result.data} onRefresh={result.refetch} />;
  return (
    <MissingRowScreen
      result={result}
      deletedTitle={t('item.missingTitle')}
      deletedMessage={t('item.missingMessage')}
    />
  );
}
