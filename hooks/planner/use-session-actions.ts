import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { useProfile } from '@/hooks/account/use-profile';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { toInstant, type WallClockDateTime } from '@/lib/dates/time-zone';
import type { PlannerItem, ReviewSession, ReviewSessionPatch } from '@/lib/planner/planner-types';
import { REVIEW_DURATION_MIN } from '@/lib/planner/review-schedule';
import { createSessionEdit, updateSessionEdit } from '@/lib/planner/session-edits';

import { useSessionTimer } from './use-session-timer';

type SessionActions = {
  openSession: (session: ReviewSession) => void;
  /** Opens the session with its timer running. */
  startSession: (session: ReviewSession) => void;
  /** Adds a session to `test` at the current time, and starts it. */
  reviewNow: (test: PlannerItem) => Promise<void>;
  moveSession: (session: ReviewSession, start: WallClockDateTime) => Promise<boolean>;
  completeSession: (session: ReviewSession) => Promise<boolean>;
};

export function useSessionActions(): SessionActions {
  const { time_zone: timeZone } = useProfile();
  const enqueueEdit = useEnqueueEdit();
  const timer = useSessionTimer();

  function openSession({ id, test_id }: Pick<ReviewSession, 'id' | 'test_id'>): void {
    router.navigate({ pathname: '/sessions/[id]', params: { id, testId: test_id } });
  }

  function startSession(session: Pick<ReviewSession, 'id' | 'test_id'>): void {
    timer.resume(session.id);
    openSession(session);
  }

  async function updateSession(
    session: ReviewSession,
    patch: ReviewSessionPatch,
  ): Promise<boolean> {
    const { id, test_id: testId } = session;
    const isSaved = await enqueueEdit(updateSessionEdit, { id, testId, patch });
    if (isSaved) timer.reset(id);
    return isSaved;
  }

  return {
    openSession,
    startSession,
    async reviewNow(test) {
      const session = {
        id: randomUUID(),
        scheduled_at: new Date().toISOString(),
        duration_min: REVIEW_DURATION_MIN,
      };
      const isSaved = await enqueueEdit(createSessionEdit, { testId: test.id, session });
      if (isSaved) startSession({ id: session.id, test_id: test.id });
    },
    moveSession: (session, start) =>
      updateSession(session, { scheduled_at: toInstant(start, timeZone).toISOString() }),
    completeSession: (session) => updateSession(session, { status: 'done' }),
  };
}
