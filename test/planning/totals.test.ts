import {
  describeForecast,
  describeStillToBuy,
  describeVariance,
  whatIsOverBudget,
} from '@/planning/wording/findings';
import { aJob, aQuote, plain } from '../support/inputs';

const planned48 = (job) => aJob({ quotes: [aQuote(5, 8)], selected: 0, ...job }).plan;

test.each([
  [{ budget: 40 }, '-8'],
  [{ budget: 0 }, '-48'],
  [{ budget: 100, paid: 31.5 }, '52'],
  [{ budget: 100, paid: 70 }, '30'],
  [{ budget: 20.7, need: [3, 0], quotes: [aQuote(1, 6.9)] }, '0'],
  [{ budget: null }, undefined],
])('the budget remaining with %j', (job, expected) => {
  expect(planned48(job).totals.budgetRemaining?.toFixed()).toBe(expected);
});

test.each([
  [{ paid: 31.5, bought: [[4, 5]] }, '€16.50 under plan so far', 'neutral'],
  [
    { paid: 31.5, bought: [[4, 5]], status: 'completed' },
    '€16.50 under plan, with 1 material short',
    'neutral',
  ],
  [{ paid: 45, bought: [[6, 5]] }, '€3.00 under plan', 'good'],
  [{ paid: 48, bought: [[6, 5]] }, 'Exactly on plan', 'neutral'],
  [{ paid: 48, bought: [[4, 5]] }, 'On plan, but with 1 material short', 'neutral'],
  [{ need: [1, 0, 2] }, 'Nothing is planned yet', 'neutral'],
  [{ paid: 50, bought: [[4, 5]] }, '€2.00 over plan', 'bad'],
])('the variance with %j', (job, ...expected) => {
  const { text, mood } = describeVariance(planned48(job));
  expect([plain(text), mood]).toEqual(expected);
});

test('a forecast over budget says so, though the plan is within it', () => {
  const job = { paid: 40, bought: [[4, 5]] };
  expect(describeForecast(planned48({ ...job, budget: 50 })).text).toBe(
    'Heading €6.00 over budget',
  );
  expect(describeForecast(planned48({ ...job, budget: 56 }))).toBeNull();
});

test.each([
  [{ budget: 40, paid: 31.5 }, 'Plan'],
  [{ budget: 40, paid: 31.5, status: 'completed' }, 'Plan'],
  [{ budget: 50, paid: 60 }, 'Paid'],
  [{ budget: 50, paid: 40, status: 'completed' }, null],
])('with %j there is one budget verdict, and no forecast beside it', (job, culprit) => {
  const plan = planned48({ ...job, bought: [[4, 5]] });
  expect([whatIsOverBudget(plan.totals), describeForecast(plan)]).toEqual([culprit, null]);
});

test('with no quote selected, that is said in place of figures', () => {
  const plan = planned48({ selected: undefined });
  expect([describeStillToBuy(plan), describeVariance(plan).text]).toEqual([
    { state: 'Nothing is planned yet' },
    'Nothing is planned yet',
  ]);
});

test('an unplanned material is counted and short, but costs nothing', () => {
  const { totals, shortages } = planned48({ selected: undefined });
  expect([
    totals.unplanned,
    shortages.length,
    totals.planned.toFixed(),
    totals.forecast.toFixed(),
  ]).toEqual([1, 1, '0', '0']);
});
