import type { FieldRule } from './fieldRules';

/** One thing that ambiguous text could mean, and the field's whole text if it does. */
export interface Choice {
  label: string;
  text: string;
}

export interface Value {
  status: 'value';
  value: number;
  /** What gave the value, in the app's own spelling. Null for a plain number. */
  sum: string | null;
  isRounded: boolean;
  hasUnits: boolean;
}

export interface NoValue {
  status: 'unfinished' | 'ambiguous' | 'wrong';
  message: string;
  choices?: Choice[];
  /** Wrong as it stands, though typing on could mend it, as with `5 ÷ 0`. */
  isMendable?: boolean;
  value?: undefined;
  sum?: undefined;
}

export type Reading = Value | NoValue;

/** Ends the reading of a text from any depth. `readNumber` catches it. */
export class Unreadable {
  constructor(readonly reading: NoValue) {}
}

export const unfinishedText = (message: string) =>
  new Unreadable({ status: 'unfinished', message });

export const wrongText = (message: string) => new Unreadable({ status: 'wrong', message });

export const mendableText = (message: string) =>
  new Unreadable({ status: 'wrong', message, isMendable: true });

export const askForNumber = ({ example }: FieldRule): string =>
  `Enter a number, such as ${example}`;
