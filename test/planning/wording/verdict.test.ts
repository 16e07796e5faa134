import * as fc from 'fast-check';
import { finishWith } from '@/planning/materialFigures';
import { verdictOn, verdictOnFinishing, verdictOnTyped } from '@/planning/wording/verdict';
import { aJob, plain, quotesOf, SEEDED } from '../../support/inputs';

const said = ({ headline, detail, advice }) => plain(`${headline} ${advice ?? detail}`.trim());

test.each([
  ['5@8', 'A covers this job for €48.00. There is no other quote to compare it with.'],
  ['5@8 20@30', 'A is €12.00 cheaper for this job. B costs less per kg, but leaves 14.7 kg over.'],
  ['5@8 5@9', 'A is €6.00 cheaper for this job. The next best is B.'],
  ['5@8 5@9 10@18', 'A is €6.00 cheaper for this job. The next best are B and C.'],
  ['10@16 40@48 25.3@55', 'A and B tie at €48.00 for this job. A leaves less over than B.'],
  ['5@8 10@16 15@24', 'A, B and C tie at €48.00 for this job.'],
  ['30@0 5@8', 'A covers this job for free. B costs €48.00 more.'],
  [
    '3@0 5@8',
    'A is free, but this job takes 9 such packs. If it is a leftover, edit the material and enter it as Already have.',
  ],
  [
    '5@8@DIY 20@30@DIY',
    'DIY (5 kg) is €12.00 cheaper for this job. DIY (20 kg) costs less per kg, but leaves 14.7 kg over.',
  ],
  [
    '5@7@DIY 5@8@DIY',
    'DIY (5 kg for €7.00) is €6.00 cheaper for this job. The next best is DIY (5 kg for €8.00).',
  ],
])('the verdict on %s', (packs, expected) => {
  const { material, options } = aJob({ quotes: quotesOf(packs) });
  expect(said(verdictOn(material, options, 'EUR'))).toBe(expected);
});

test('once part is bought, the verdict and the preview speak of finishing, and the cards keep their order', () => {
  const quotes = quotesOf('20@19.95 15@15.95');
  const { figures, options } = aJob({ need: [112.4, 0], quotes, selected: 0, bought: [[5, 20]] });
  const verdict = verdictOnFinishing(figures, 'EUR');
  expect([said(verdict), verdict.purchase]).toEqual([
    'B is €4.00 cheaper to finish: 1 × 15 kg.',
    quotes[1],
  ]);
  expect(said(verdictOnTyped(quotes[1], figures, 'EUR'))).toBe('€4.00 less than A, to finish');
  expect([options[1].quote.label, options[1].extraCost.toFixed(2)]).toEqual(['B', '7.90']);
  expect(quotes.map((quote) => finishWith(quote, figures).isCheapest)).toEqual([false, true]);
});

const labelsOf = (cards) =>
  cards
    .map(({ label }) => label)
    .sort()
    .join();
const named = (names) => names.match(/[A-F]/g).sort().join();
const lowest = (cards) => cards.filter(({ cost }) => cards.every((other) => cost <= other.cost));
const dearer = (cards) => cards.filter((card) => !lowest(cards).includes(card));
const gapIn = (cards) => lowest(dearer(cards))[0].cost - lowest(cards)[0].cost;

/** Every sentence that a verdict may hold, and what makes it true of cards worked out in integers. */
const CLAIMS = [
  [
    /^(\w) is €(\d+).00 cheaper/,
    (cards, _, who, by) => labelsOf(lowest(cards)) === who && gapIn(cards) === +by,
  ],
  [
    /^(.+) tie at €(\d+).00/,
    (cards, _, who, at) => labelsOf(lowest(cards)) === named(who) && lowest(cards)[0].cost === +at,
  ],
  [
    /^(\w) (?:covers this|finishes the) job for €(\d+).00/,
    (_, card, who, at) => card[who].cost === +at,
  ],
  [/^There is no other quote/, (cards) => cards.length === 1],
  [/^The next best (.+)/, (cards, _, who) => labelsOf(lowest(dearer(cards))) === named(who)],
  [
    /^(.+) costs? €(\d+).00 more/,
    (cards, _, who, by) => labelsOf(lowest(dearer(cards))) === named(who) && gapIn(cards) === +by,
  ],
  [
    /^(\w) costs less per kg, but leaves (\d+) kg over/,
    (cards, card, who, left) =>
      card[who].surplus === +left &&
      +left > 0 &&
      cards.every(({ rate }) => card[who].rate <= rate) &&
      lowest(cards).every(({ rate }) => card[who].rate < rate),
  ],
  [
    /^(\w) leaves less over than (.+)/,
    (_, card, who, others) =>
      named(others)
        .split(',')
        .every((other) => card[who].surplus < card[other].surplus),
  ],
  [
    /^(.+) covers? this job for free/,
    (cards, _, who) =>
      labelsOf(cards.filter(({ cost, packs }) => cost === 0 && packs === 1)) === named(who),
  ],
  [
    /^(\w) is free, but .+ takes (\d+) such packs/,
    (_, card, who, packs) => card[who].cost === 0 && card[who].packs === +packs,
  ],
];

test('each claim of a verdict is true of random quotes, with ties and free packs', () => {
  const packs = fc.array(
    fc.tuple(fc.constantFrom(1, 2, 3, 6, 12), fc.constantFrom(0, 1, 2, 2, 3, 4, 6, 6, 12)),
    { minLength: 1, maxLength: 5 },
  );
  const heard = new Set();
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), fc.nat(1), packs, (short, bought, offers) => {
      const quotes = quotesOf(offers.map((offer) => offer.join('@')).join(' '));
      const job = aJob({ need: [short + bought, 0], quotes, bought: bought ? [[1, 1]] : [] });
      const all = quotes.map(({ label, packSize, packPrice }) => {
        const packs = Math.ceil(short / packSize);
        return {
          label,
          packs,
          cost: packs * packPrice,
          surplus: packs * packSize - short,
          rate: (12 * packPrice) / packSize,
        };
      });
      const byLabel = Object.fromEntries(all.map((card) => [card.label, card]));
      const cards = bought ? all.filter(({ cost, packs }) => cost > 0 || packs === 1) : all;
      const { headline, detail, purchase } = bought
        ? verdictOnFinishing(job.figures, 'EUR')
        : verdictOn(job.material, job.options, 'EUR');

      if (purchase && detail) {
        expect(plain(detail)).toBe(`${byLabel[purchase.label].packs} × ${purchase.packSize} kg.`);
      }
      for (const sentence of [headline, !purchase && detail].filter(Boolean).map(plain)) {
        const [pattern, isTrue] = CLAIMS.find(([claim]) => claim.test(sentence));
        expect([sentence, isTrue(cards, byLabel, ...pattern.exec(sentence).slice(1))]).toEqual([
          sentence,
          true,
        ]);
        heard.add(pattern);
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
  expect(heard.size).toBe(CLAIMS.length);
});
