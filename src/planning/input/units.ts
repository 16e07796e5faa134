export interface Unit {
  /** The app's own spelling. */
  symbol: string;
  /** Units change only within a family. */
  family: string;
  /** In the family's smallest unit, before it is raised to `power`. */
  size: number;
  /** 2 for an area, 3 for a cube of a length. */
  power: number;
  /** In lower case. */
  spellings: readonly string[];
}

const plurals = (...words: string[]) => words.flatMap((word) => [word, `${word}s`]);
const metres = (prefix: string) => plurals(`${prefix}metre`, `${prefix}meter`);
const litres = (prefix: string) => plurals(`${prefix}litre`, `${prefix}liter`);

const family = (
  name: string,
  rows: [symbol: string, size: number, ...spellings: string[]][],
): Unit[] =>
  rows.map(([symbol, size, ...others]) => ({
    symbol,
    family: name,
    size,
    power: 1,
    spellings: [symbol.toLowerCase(), ...others],
  }));

const POWERS = [
  { sign: '', before: ['', 'linear ', 'lin ', 'running '], after: [] },
  { sign: '²', before: ['sq ', 'sq', 'sq. ', 'sq.', 'square '], after: ['²', '2', '^2'] },
  { sign: '³', before: ['cu ', 'cu', 'cu. ', 'cu.', 'cubic '], after: ['³', '3', '^3'] },
];

/** The trade's short forms. */
const SHORT: Record<string, string[] | undefined> = {
  m: ['lm'],
  ft: ['lf'],
  'ft²': ['sf'],
  'ft³': ['cf'],
  'yd²': ['sy'],
  'yd³': ['cy'],
};

const withSquareAndCube = (length: Unit): Unit[] =>
  POWERS.map(({ sign, before, after }, index) => ({
    ...length,
    symbol: length.symbol + sign,
    power: index + 1,
    spellings: length.spellings
      .flatMap((word) => [
        ...before.map((prefix) => prefix + word),
        ...after.map((suffix) => word + suffix),
      ])
      .concat(SHORT[length.symbol + sign] ?? []),
  }));

const LENGTHS = [
  ...family('metres', [
    ['mm', 1, ...metres('milli')],
    ['cm', 10, ...metres('centi')],
    ['m', 1000, ...metres('')],
  ]),
  ...family('feet', [
    ['in', 1, 'inch', 'inches'],
    ['ft', 12, 'foot', 'feet'],
    ['yd', 36, 'yds', ...plurals('yard')],
  ]),
];

const UNITS = [
  ...LENGTHS.flatMap(withSquareAndCube),
  ...family('feet', [
    ['″', 1, '"', '”', '“', "''"],
    ['′', 12, "'", '’', '‘'],
  ]),
  ...family('litres', [
    ['ml', 1, ...litres('milli')],
    ['L', 1000, 'ltr', ...litres('')],
  ]),
  ...family('gallons', [
    ['qt', 1, ...plurals('quart')],
    ['gal', 4, 'gals', ...plurals('gallon')],
  ]),
  ...family('grams', [
    ['g', 1, ...plurals('gram')],
    ['kg', 1e3, 'kgs', ...plurals('kilo', 'kilogram')],
    ['t', 1e6, ...plurals('tonne')],
  ]),
  ...family('pounds', [
    ['oz', 1, ...plurals('ounce')],
    ['lb', 16, 'lbs', ...plurals('pound')],
  ]),
  ...family('pieces', [['pcs', 1, 'pc', 'ea', 'each', ...plurals('piece')]]),
];

const BY_SPELLING = new Map(
  UNITS.flatMap((unit) => unit.spellings.map((spelling) => [spelling, unit])),
);

/** A material's unit is free text. One that is not known is a family of its own. */
export function unitNamed(name: string): Unit {
  const symbol = name.trim();
  const spelling = symbol.toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');
  const spellings = [spelling, spelling.replace(/s$/, ''), `${spelling}s`];
  return (
    BY_SPELLING.get(spelling) ?? {
      symbol,
      family: '',
      size: 1,
      power: 1,
      spellings: symbol ? spellings : [],
    }
  );
}

/** The units that can be typed for a material in this one. */
export const relativesOf = (unit: Unit): Unit[] =>
  unit.family ? UNITS.filter((other) => other.family === unit.family) : [unit];
