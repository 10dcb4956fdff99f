/** A 24-hour time with no date or time zone, "HH:MM". Two of them compare correctly as strings. */
export type WallClockTime = string;

export const MINUTES_PER_HOUR = 60;

/** Returns the minutes since midnight. */
export function toMinutes(time: WallClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

export function fromMinutes(minutesSinceMidnight: number): WallClockTime {
  const hours = Math.floor(minutesSinceMidnight / MINUTES_PER_HOUR);
  const minutes = minutesSinceMidnight % MINUTES_PER_HOUR;
  return `${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}
