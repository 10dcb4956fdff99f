import {
  buildHomework,
  buildSlot,
  buildTest,
  buildTimetable,
  PARIS,
  parseWallClock,
  TIME_ZONES,
} from '@/tests/support/planner-builders';

import {
  buildDayAgenda,
  buildWeekAgenda,
  listItemsToDo,
  listOverdueHomework,
  listSessionsToCatchUp,
} from './week-agenda';

const TODAY = '2027-01-13';
const emptyData = { items: [], timetable: buildTimetable(), timeZone: PARIS };

test('a week runs from Monday to Sunday', () => {
  const dates = buildWeekAgenda(emptyData, '2027-01-17').map(({ date }) => date);

  expect([dates[0], dates[6]]).toEqual(['2027-01-11', '2027-01-17']);
});

test('holidays hide slots, never items or sessions', () => {
  const holidays = [{ name: 'Pont', start_date: TODAY, end_date: TODAY }];
  const timetable = buildTimetable({ slots: [buildSlot({ weekday: 3 })], holidays });
  const items = [
    buildHomework({ due_date: TODAY }),
    buildTest({}, { [`${TODAY} 18:00`]: 'planned' }),
  ];

  const day = buildDayAgenda({ ...emptyData, timetable, items }, TODAY);

  expect([day.slots.length, day.items.length, day.sessions.length]).toEqual([0, 1, 1]);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  test.each(['00:30', '23:30'])('a session at %s shows on its local day only', (time) => {
    const item = buildTest({}, { [`${TODAY} 18:00`]: 'planned' });
    item.sessions[0]!.scheduled_at = parseWallClock(`${TODAY} ${time}`, timeZone).toISOString();

    const week = buildWeekAgenda({ ...emptyData, items: [item], timeZone }, TODAY);

    expect(week.map((day) => day.sessions.length)).toEqual([0, 0, 1, 0, 0, 0, 0]);
  });
});

describe('the work to do', () => {
  const items = ['13', '14', '18', '20', '21'].map((day) =>
    buildHomework({ due_date: `2027-01-${day}` }),
  );
  const listDueDays = (date: string) =>
    listItemsToDo(items, date, TODAY).map((item) => item.due_date.slice(-2));

  test('today looks one week ahead', () => {
    expect(listDueDays(TODAY)).toEqual(['13', '14', '18', '20']);
  });

  test('another day shows what is due on it', () => {
    expect(listDueDays('2027-01-20')).toEqual(['20']);
  });

  test('Sunday shows the work of Monday', () => {
    expect(listDueDays('2027-01-17')).toEqual(['18']);
  });
});

test('only past homework that is not done is overdue', () => {
  const overdue = buildHomework({ due_date: '2027-01-12' });
  const items = [
    overdue,
    buildHomework({ due_date: '2027-01-12', done: true }),
    buildHomework({ due_date: TODAY }),
    buildTest({ due_date: '2027-01-12' }),
  ];

  expect(listOverdueHomework(items, TODAY)).toEqual([overdue]);
});

test('a skipped session is offered again only while its test is to come', () => {
  const upcoming = buildTest({}, { '2027-01-10 18:00': 'done', '2027-01-11 18:00': 'missed' });
  const past = buildTest({ due_date: '2027-01-12' }, { '2027-01-11 18:30': 'missed' });

  const sessions = listSessionsToCatchUp({ ...emptyData, items: [upcoming, past] }, TODAY);

  expect(sessions.map(({ session }) => session)).toEqual([upcoming.sessions[1]]);
});
