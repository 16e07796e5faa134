/** A calendar day as `2027-01-05`. It belongs to no time zone. */
export type Day = string;

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day on which an instant falls, by the phone's clock. */
export const dayOf = (instant: Date): Day =>
  `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;

/** 18:30, by the phone's clock. */
export const timeOf = (instant: Date): string =>
  `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

export const today = (): Day => dayOf(new Date());

const yearOf = (day: Day) => day.slice(0, 4);
const dayAndMonth = (day: Day) => `${Number(day.slice(8))} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;
const withYear = (day: Day) => `${dayAndMonth(day)} ${yearOf(day)}`;

/** Tue 5 Jan 2027. */
export const formatDay = (day: Day): string =>
  `${WEEKDAYS[new Date(day).getUTCDay()]} ${withYear(day)}`;

/** 5 Jan, with the year when it is not this one. */
export const formatShortDay = (day: Day): string =>
  yearOf(day) === yearOf(today()) ? dayAndMonth(day) : withYear(day);

/** 6 Jan 2027, 18:30. */
export function formatInstant(iso: string): string {
  const instant = new Date(iso);
  return `${withYear(dayOf(instant))}, ${timeOf(instant)}`;
}
