const MS_PER_DAY = 86_400_000;

/** Days since 1 January 1970. The model has no time zone, so daylight saving time cannot affect it. */
export type EpochDay = number;

export function parseDay(date: string): EpochDay {
  return Date.parse(date) / MS_PER_DAY;
}

export function formatDay(day: EpochDay): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getWeekday(day: EpochDay): number {
  return new Date(day * MS_PER_DAY).getUTCDay();
}

export function getDayOfMonth(day: EpochDay): number {
  return new Date(day * MS_PER_DAY).getUTCDate();
}

/** Both ends are inclusive. */
export function listDays(firstDay: EpochDay, lastDay: EpochDay): EpochDay[] {
  return Array.from({ length: Math.max(lastDay - firstDay + 1, 0) }, (_, offset) => firstDay + offset);
}
