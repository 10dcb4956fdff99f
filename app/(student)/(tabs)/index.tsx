import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddMenu } from '@/components/planner/add-menu';
import { DayView } from '@/components/planner/day-view';
import { ItemSheet } from '@/components/planner/item-sheet';
import { PlannerHeader, type PlannerView } from '@/components/planner/planner-header';
import { PlannerPlaceholder } from '@/components/planner/planner-placeholder';
import { WeekNavigator } from '@/components/planner/week-navigator';
import { WeekStrip } from '@/components/planner/week-strip';
import { WeekView } from '@/components/planner/week-view';
import { SlotEditor, type SlotEditorTarget } from '@/components/timetable/slot-editor';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { SIZES, SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/account/use-profile';
import { useNow } from '@/hooks/dates/use-now';
import { useItemActions } from '@/hooks/planner/use-item-actions';
import { usePlannerWeek } from '@/hooks/planner/use-planner-week';
import { useSessionActions } from '@/hooks/planner/use-session-actions';
import { useSessionTimer } from '@/hooks/planner/use-session-timer';
import { useTimetable } from '@/hooks/planner/use-timetable';
import { useTimetableActions } from '@/hooks/planner/use-timetable-actions';
import { getWeekday, type CalendarDate } from '@/lib/dates/calendar-date';
import { toWallClock } from '@/lib/dates/time-zone';
import { createItemForm, type ItemFormValues } from '@/lib/planner/form-values';
import type { PlannerItem, PlannerItemType } from '@/lib/planner/planner-types';

const openScan = (): void => router.navigate('/scan');
const openItem = ({ id }: PlannerItem): void => router.navigate(`/items/${id}`);

export default function PlannerScreen(): ReactElement {
  const { t } = useTranslation('planner');
  const profile = useProfile();
  const clock = toWallClock(useNow(), profile.time_zone);
  const today = clock.date;

  // Null follows today, so that the planner moves on at midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [view, setView] = useState<PlannerView>('day');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [newItem, setNewItem] = useState<ItemFormValues | null>(null);
  const [slotTarget, setSlotTarget] = useState<SlotEditorTarget | null>(null);
  const date = chosenDate ?? today;
  const selectDate = useCallback(
    (newDate: CalendarDate) => setChosenDate(newDate === today ? null : newDate),
    [today],
  );

  const { data, isLoaded, error, refetch } = usePlannerWeek(date, today);
  const { timetable, subjects } = useTimetable();
  const itemActions = useItemActions();
  const sessionActions = useSessionActions();
  const timetableActions = useTimetableActions();
  const { getTimer } = useSessionTimer();
  const hasContent = isLoaded && (data.items.length > 0 || timetable.slots.length > 0);

  function addItem(type: PlannerItemType, subject = ''): void {
    setNewItem(createItemForm({ type, subject, shownDate: date, today, timetable }));
  }

  function toggleItem(item: PlannerItem): void {
    // Ticked overdue homework leaves the list, so a wrong tap needs a way back.
    const isOverdue = item.type === 'homework' && !item.done && item.due_date < today;
    const undoMessage = isOverdue ? t('toast.overdueDone') : undefined;
    void itemActions.updateItem(item, { done: !item.done }, undoMessage);
  }

  function openDay(newDate: CalendarDate): void {
    selectDate(newDate);
    setView('day');
  }

  const selection = { date, today, onSelectDate: selectDate };
  const viewProps = {
    data,
    date,
    clock,
    onToggleItem: toggleItem,
    onOpenItem: openItem,
    onOpenSession: sessionActions.openSession,
    onOpenSlot: setSlotTarget,
    onRefresh: refetch,
  };

  return (
    <Screen
      scrollable={false}
      header={
        <PlannerHeader
          displayName={profile.display_name}
          date={date}
          view={view}
          timetable={timetable}
          hasActions={hasContent || view === 'week'}
          onChangeView={setView}
          onScan={openScan}
        />
      }
      floatingButton={
        hasContent && (
          <FloatingButton icon="add" label={t('actions.add')} onPress={() => setIsMenuOpen(true)} />
        )
      }
    >
      {view === 'day' ? (
        <View style={styles.strip}>
          <WeekStrip data={data} {...selection} />
        </View>
      ) : (
        <View style={styles.navigator}>
          <WeekNavigator {...selection} />
        </View>
      )}
      {!hasContent && (
        <PlannerPlaceholder
          isLoaded={isLoaded}
          error={error}
          onRefresh={refetch}
          onScan={openScan}
          onAddByHand={() => setIsMenuOpen(true)}
        />
      )}
      {hasContent && view === 'week' && <WeekView {...viewProps} onOpenDay={openDay} />}
      {hasContent && view === 'day' && (
        <DayView
          {...viewProps}
          isSessionStarted={({ id }) => getTimer(id) !== undefined}
          onStartSession={sessionActions.startSession}
          onAddHomework={(subject) => addItem('homework', subject)}
          onEditTimetable={() => router.navigate(`/timetable?weekday=${getWeekday(date)}`)}
          onChooseRotation={(rotation) => void timetableActions.setWeekRotation(today, rotation)}
          onScan={openScan}
        />
      )}
      <AddMenu
        visible={isMenuOpen}
        onAddItem={addItem}
        onAddSlot={() => setSlotTarget({ weekday: getWeekday(date) })}
        onClose={() => setIsMenuOpen(false)}
      />
      {newItem && (
        <ItemSheet
          title={t(`form.create.${newItem.type}`)}
          submitLabel={t(`form.submit.${newItem.type}`)}
          initialValues={newItem}
          isTypeFixed
          proposesDueDate={date <= today}
          subjects={subjects}
          timetable={timetable}
          today={today}
          onSubmit={itemActions.createItem}
          onClose={() => setNewItem(null)}
        />
      )}
      {slotTarget && (
        <SlotEditor
          target={slotTarget}
          slots={timetable.slots}
          subjects={subjects}
          actions={timetableActions}
          onClose={() => setSlotTarget(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.sm },
  navigator: { marginTop: -SPACING.md, paddingLeft: SIZES.gutter, paddingRight: SPACING.md },
});
