import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SessionCard } from '@/components/review-session/session-card';
import type { ForegroundColor } from '@/components/ui/app-text';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { CardRow } from '@/components/ui/list-row';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { PlannerItem, ReviewSession } from '@/lib/planner/planner-types';
import type { ScheduledSession } from '@/lib/planner/scheduled-sessions';

import { ItemCard } from './item-card';

export type AgendaSection = {
  title: string;
  color?: ForegroundColor;
  entries: readonly (PlannerItem | ScheduledSession)[];
  /** Without it, a section that has no entries is left out. */
  emptyMessage?: string;
};

export type AgendaHandlers = {
  onToggleItem: (item: PlannerItem) => void;
  onOpenItem: (item: PlannerItem) => void;
  onOpenSession: (session: ReviewSession) => void;
  onRefresh: () => Promise<unknown>;
};

type AgendaListProps = AgendaHandlers & {
  header: ReactElement;
  sections: readonly AgendaSection[];
  today: CalendarDate;
};

type Row = { key: string } & (
  | { section: AgendaSection }
  | { emptyMessage: string }
  | { item: PlannerItem }
  | { scheduled: ScheduledSession }
);

const INITIAL_ROW_COUNT = 20;

function listRows(section: AgendaSection): Row[] {
  const { title, entries, emptyMessage } = section;
  const headerRow = { key: title, section };
  if (entries.length === 0) {
    return emptyMessage ? [headerRow, { key: emptyMessage, emptyMessage }] : [];
  }
  const entryRows = entries.map((entry) =>
    'session' in entry
      ? { key: entry.session.id, scheduled: entry }
      : { key: entry.id, item: entry },
  );
  return [headerRow, ...entryRows];
}

/** The Planner's scrolling content: `header`, then sections of item and session cards. */
export function AgendaList({
  header,
  sections,
  today,
  ...handlers
}: AgendaListProps): ReactElement {
  const { t } = useTranslation('planner');

  function renderRow(row: Row): ReactElement {
    if ('section' in row)
      return <SectionHeader title={row.section.title} color={row.section.color} />;
    if ('emptyMessage' in row) {
      return (
        <CardRow icon="checkmark-done" title={t('empty.noWorkTitle')} subtitle={row.emptyMessage} />
      );
    }
    if ('scheduled' in row) {
      return (
        <SessionCard scheduled={row.scheduled} today={today} onOpen={handlers.onOpenSession} />
      );
    }
    return (
      <ItemCard
        item={row.item}
        today={today}
        onToggle={handlers.onToggleItem}
        onOpen={handlers.onOpenItem}
      />
    );
  }

  return (
    <FlatList
      data={sections.flatMap(listRows)}
      renderItem={({ item: row }) => renderRow(row)}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      refreshControl={<PullToRefresh onRefresh={handlers.onRefresh} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.md },
});
