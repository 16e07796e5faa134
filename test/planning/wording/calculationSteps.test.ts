import { workingOf } from '@/planning/input/materialForm';
import { needSteps, purchaseSteps, quoteSteps } from '@/planning/wording/calculationSteps';
import { aJob, aQuote, plain } from '../../support/inputs';

function stepsOf(job) {
  const { material, figures, options, lines } = aJob(job);
  const steps = [
    ...needSteps(figures, workingOf({ ...material, requiredSum: job.sum })),
    ...quoteSteps(figures, options[0], 'EUR'),
    ...purchaseSteps(figures, lines, options[0]),
  ];
  return steps.flatMap(({ working, result, note, tip }) =>
    [`${working} ${result}`, note, tip ?? []].flat().map(plain),
  );
}

test('the steps for 23 kg + 10% in 5 kg packs, with four bought', () => {
  expect(stepsOf({ quotes: [aQuote(5, 8)], bought: [[4, 5]] })).toEqual([
    '23 × (1 + 10/100) = 25.3 kg',
    'Required quantity plus waste',
    'ceil(25.3 / 5) = 6',
    '5.06, rounded up: 5 packs would leave you 0.3 kg short',
    'The last pack is there only for the waste allowance: 5 packs cover up to 8.69% waste.',
    '6 × 8.00 = 48.00',
    'Packs times pack price, in EUR',
    '30 − 25.3 = 4.7 kg',
    '6 packs of 5 kg hold 30 kg',
    '8.00 / 5 = 1.60 per kg',
    'For reference: quotes are ranked by cost',
    '4 × 5 = 20 kg',
    'Packs bought times their pack size',
    '25.3 − 20 = 5.3 kg',
    'Needed less purchased',
    'ceil(5.3 / 5) = 2',
    '1.06, rounded up',
    '2 × 8.00 = 16.00',
    'Remaining packs times pack price',
  ]);
});

test.each([
  [{ quotes: [aQuote(15, 19.9)] }, '19.90 / 15 ≈ 1.33 per kg'],
  [{ quotes: [aQuote(1000, 9.15)] }, '9.15 / 1,000 × 100 ≈ 0.92 per 100 kg'],
  [{ quotes: [aQuote(1e6, 1)] }, '1.00 / 1,000,000 × 1,000 is under 0.01 per 1,000 kg'],
  [{ quotes: [aQuote(30, 1)] }, 'About 0.84, rounded up: one pack covers it'],
  [{ sum: '20 + 3', quotes: [aQuote(5, 8)] }, '20 + 3 = 23 kg'],
  [{ need: [3.3333, 0], sum: '10 ÷ 3', quotes: [aQuote(5, 8)] }, '10 ÷ 3 ≈ 3.3333 kg'],
  [{ need: [2.33, 0, 1.25], quotes: [aQuote(5, 8)] }, '2.33 − 1.25 = 1.08 kg'],
  [{ need: [2, 0, 3], quotes: [aQuote(5, 8)] }, 'max(0, 2 − 3) = 0 kg'],
  [
    { need: [25, 10], quotes: [aQuote(5, 8)] },
    'The last pack is there only for the waste allowance: 5 packs cover the job if nothing is wasted.',
  ],
  [{ need: [1.2345, 12.34], quotes: [aQuote(1, 1)] }, '1.2345 × (1 + 12.34/100) = 1.3868373 kg'],
  [{ need: [1_000_000.0001, 0], quotes: [aQuote(1e6, 1)] }, '1,000,000 − 1,000,000.0001 ≈ 0 kg'],
  [{ quotes: [aQuote(5, 8)], bought: [[6, 5]] }, 'max(0, 25.3 − 30) = 0 kg'],
])('%j', (job, line) => {
  expect(stepsOf(job)).toContain(line);
});
