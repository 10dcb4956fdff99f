import { useMemo } from 'react';

import { useProfile } from '@/hooks/account/use-profile';
import { useCollection, type CollectionResult } from '@/hooks/sync/use-collection';
import { slotsCollection } from '@/lib/planner/collections';
import { toTimetable } from '@/lib/planner/schedule-context';
import { listSubjectChoices, type Timetable } from '@/lib/planner/timetable';

type TimetableResult = Omit<CollectionResult<unknown>, 'data'> & {
  /** It has no slots until `isLoaded`. */
  timetable: Timetable;
  isLoaded: boolean;
  /** The subjects that a form offers. */
  subjects: string[];
};

export function useTimetable(): TimetableResult {
  const profile = useProfile();
  const { data: slots, error, refetch } = useCollection(slotsCollection);
  const timetable = useMemo(() => toTimetable(profile, slots ?? []), [profile, slots]);
  const subjects = useMemo(
    () => listSubjectChoices(profile.subjects, timetable.slots),
    [profile.subjects, timetable.slots],
  );
  return { timetable, subjects, isLoaded: slots !== undefined, error, refetch };
}
