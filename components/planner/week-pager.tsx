import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/lib/dates/calendar-date';

type WeekPagerProps = {
  /** The Monday of the page to show, within `PAGES_PER_SIDE` weeks of its initial value. */
  monday: CalendarDate;
  pageWidth: number;
  renderWeek: (monday: CalendarDate) => ReactElement;
  /** Called when a swipe comes to rest on another week than `monday`. */
  onChangeWeek: (monday: CalendarDate) => void;
};

export const PAGES_PER_SIDE = 52;

function listMondaysAround(monday: CalendarDate): CalendarDate[] {
  return Array.from({ length: 2 * PAGES_PER_SIDE + 1 }, (_, index) =>
    addDays(monday, (index - PAGES_PER_SIDE) * DAYS_PER_WEEK),
  );
}

/**
 * Pages through weeks. It replaces the paging of react-native-calendars' `WeekCalendar`, which
 * reports the first page that a drag reaches and not the page on which it ends.
 */
export function WeekPager({
  monday,
  pageWidth,
  renderWeek,
  onChangeWeek,
}: WeekPagerProps): ReactElement {
  const [mondays] = useState(() => listMondaysAround(monday));
  const list = useRef<FlatList<CalendarDate>>(null);
  const shownIndex = useRef(PAGES_PER_SIDE);
  // iOS also reports a momentum end after `scrollToIndex`, by which time `monday` may be newer.
  const isUserScroll = useRef(false);
  const selectedIndex = mondays.indexOf(monday);

  useEffect(() => {
    if (shownIndex.current === selectedIndex) return;
    shownIndex.current = selectedIndex;
    isUserScroll.current = false;
    list.current?.scrollToIndex({ index: selectedIndex, animated: false });
  }, [selectedIndex]);

  function selectShownWeek({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    const shownMonday = mondays[index];
    if (!isUserScroll.current || !shownMonday || index === shownIndex.current) return;
    shownIndex.current = index;
    onChangeWeek(shownMonday);
  }

  return (
    <FlatList
      ref={list}
      testID="week-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={mondays}
      keyExtractor={(item) => item}
      renderItem={({ item }) => (
        <View aria-hidden={item !== monday} style={{ width: pageWidth }}>
          {renderWeek(item)}
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
      initialScrollIndex={PAGES_PER_SIDE}
      initialNumToRender={1}
      windowSize={5}
      onScrollBeginDrag={() => (isUserScroll.current = true)}
      onMomentumScrollEnd={selectShownWeek}
      style={{ width: pageWidth }}
    />
  );
}
