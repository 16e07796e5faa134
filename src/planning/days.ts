/** A calendar day as `2027-01-05`. It belongs to no time zone. */
export type Day = string;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day on which an instant falls, by the phone's clock. */
export const dayOf = (instant: Date): Day =>
  `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;

/** 18:30, by the phone's clock. */
export const timeOf = (instant: Date): string =>
  `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

export const isDay = (text: string): boolean => !!new Date(text).toJSON()?.startsWith(`${text}T`);

export const today = (): Day => dayOf(new Date());
