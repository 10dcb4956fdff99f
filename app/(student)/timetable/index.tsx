import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFallback } from '@/components/sync/load-fallback';
import { SlotEditor, type SlotEditorTarget } from '@/components/timetable/slot-editor';
import { WeekdayPicker } from '@/components/timetable/weekday-picker';
import { WeekdaySchedule } from '@/components/timetable/weekday-schedule';
import { ActionMenu } from '@/components/ui/action-menu';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FloatingButton } from '@/components/ui/floating-button';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/hooks/dates/use-now';
import { useTimetable } from '@/hooks/planner/use-timetable';
import { useTimetableActions } from '@/hooks/planner/use-timetable-actions';
import { joinDetails } from '@/lib/planner/day-labels';
import { toSchoolWeekday } from '@/lib/planner/form-values';
import { getWeekRotation, WEEK_ROTATIONS } from '@/lib/planner/timetable';

export default function TimetableScreen(): ReactElement {
  const { t } = useTranslation(['timetable', 'planner']);
  const params = useLocalSearchParams<{ weekday?: string }>();
  const today = useToday();
  const { timetable, subjects, isLoaded, error, refetch } = useTimetable();
  const actions = useTimetableActions();
  const [weekday, setWeekday] = useState(toSchoolWeekday(Number(params.weekday)));
  const [slotTarget, setSlotTarget] = useState<SlotEditorTarget | null>(null);
  const [isChoosingRotation, setIsChoosingRotation] = useState(false);
  const { slots, holidays, weekAMonday } = timetable;
  const currentRotation = getWeekRotation(today, weekAMonday);

  return (
    <Screen
      onRefresh={refetch}
      header={
        <StackHeader
          title={t('title')}
          subtitle={slots.length > 0 ? t('classCount', { count: slots.length }) : undefined}
          actions={
            <IconButton
              icon="camera-outline"
              label={t('scan')}
              onPress={() => router.navigate('/scan?step=timetable')}
            />
          }
        />
      }
      floatingButton={
        isLoaded && (
          <FloatingButton icon="add" label={t('add')} onPress={() => setSlotTarget({ weekday })} />
        )
      }
    >
      <ChipRow scrollable>
        <Chip
          icon="swap-horizontal"
          trailingIcon="chevron-down"
          label={
            currentRotation
              ? t('rotation.current', { rotation: currentRotation })
              : t('rotation.setting')
          }
          onPress={() => setIsChoosingRotation(true)}
        />
        <Chip
          icon="sunny"
          tone="ochre"
          trailingIcon="chevron-forward"
          label={joinDetails(t('holidays.title'), holidays.length > 0 && String(holidays.length))}
          onPress={() => router.navigate('/timetable/holidays')}
        />
      </ChipRow>
      <WeekdayPicker value={weekday} onChange={setWeekday} />
      {isLoaded && <WeekdaySchedule slots={slots} weekday={weekday} onOpenSlot={setSlotTarget} />}
      {!isLoaded && <LoadFallback source={{ error, refetch }} />}
      <ActionMenu
        visible={isChoosingRotation}
        title={t('rotation.question')}
        actions={WEEK_ROTATIONS.map((rotation) => ({
          label: t('planner:week.rotation', { rotation }),
          selected: rotation === currentRotation,
          onPress: () => void actions.setWeekRotation(today, rotation),
        }))}
        onClose={() => setIsChoosingRotation(false)}
      />
      {slotTarget && (
        <SlotEditor
          target={slotTarget}
          slots={slots}
          subjects={subjects}
          actions={actions}
          onClose={() => setSlotTarget(null)}
        />
      )}
    </Screen>
  );
}
