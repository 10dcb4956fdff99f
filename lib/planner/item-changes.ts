import type {
  PlannedSession,
  PlannerItem,
  PlannerItemCreate,
  PlannerItemPatch,
  ReviewSession,
  ReviewSessionPatch,
} from './planner-types';
import { compareSessions } from './scheduled-sessions';

// These functions predict the server's reply, so that a queued edit shows before it is sent.

export function buildItem({ planned_sessions = [], ...fields }: PlannerItemCreate): PlannerItem {
  return {
    done: false,
    source: 'manual',
    confidence: null,
    chapter_id: null,
    scanned_title: null,
    ...fields,
    sessions: planned_sessions.map((planned) => buildSession(fields.id, planned)),
  };
}

export function applyItemPatch(
  item: PlannerItem,
  { planned_sessions, ...fields }: PlannerItemPatch,
): PlannerItem {
  const patchedItem = { ...item, ...fields };
  if (!planned_sessions) return patchedItem;
  const pastSessions = item.sessions.filter((session) => session.status !== 'planned');
  return planned_sessions.reduce(addSession, { ...patchedItem, sessions: pastSessions });
}

/** Adding a session that `test` already has changes nothing. */
export function addSession(test: PlannerItem, planned: PlannedSession): PlannerItem {
  if (test.sessions.some(({ id }) => id === planned.id)) return test;
  const sessions = [...test.sessions, buildSession(test.id, planned)].sort(compareSessions);
  return { ...test, sessions };
}

/** Moving a missed session plans it again. Completion is final. */
export function applySessionPatch(
  test: PlannerItem,
  sessionId: string,
  patch: ReviewSessionPatch,
): PlannerItem {
  const sessions = test.sessions.map((session): ReviewSession =>
    session.id === sessionId && session.status !== 'done'
      ? { ...session, status: 'planned', ...patch }
      : session,
  );
  return { ...test, sessions: sessions.sort(compareSessions) };
}

function buildSession(testId: string, planned: PlannedSession): ReviewSession {
  return { status: 'planned', ...planned, test_id: testId };
}
