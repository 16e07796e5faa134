import { dayOf, isDay, timeOf, today, type Day } from '../days';

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const yearOf = (day: Day) => day.slice(0, 4);
const dayAndMonth = (day: Day) => `${Number(day.slice(8))} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;
const withYear = (day: Day) => `${dayAndMonth(day)} ${yearOf(day)}`;

/** Tue 5 Jan 2027. */
export const formatDay = (day: Day): string =>
  isDay(day) ? `${WEEKDAYS[new Date(day).getUTCDay()]} ${withYear(day)}` : 'No valid date';

/** 5 Jan, with the year when it is not this one. */
export const formatShortDay = (day: Day): string =>
  yearOf(day) === yearOf(today()) ? dayAndMonth(day) : withYear(day);

/** 6 Jan 2027, 18:30. */
export function formatInstant(iso: string): string {
  const instant = new Date(iso);
  return `${withYear(dayOf(instant))}, ${timeOf(instant)}`;
}
