import * as fc from 'fast-check';
import { decimal } from '@/planning/decimal';
import { keepUnchanged } from '@/store/keepUnchanged';
import { startWithBathroom } from '../support/app';
import { aMaterial, SEEDED } from '../support/inputs';

test('the result equals the new value, and is the old one where nothing differs', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(0, 1, null, undefined, 'a', decimal(1), decimal(1.5)),
      fc.array(tie('value'), { maxLength: 2 }),
      fc.dictionary(fc.constantFrom('0', 'a', 'b'), tie('value'), { noNullPrototype: true }),
    ),
  }));
  fc.assert(
    fc.property(fc.clone(value, 2), value, ([previous, twin], next) => {
      expect(keepUnchanged(previous, next)).toStrictEqual(next);
      expect(keepUnchanged(previous, twin)).toBe(previous);
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('a write leaves the figures of other materials as the very same objects', async () => {
  const { actions, plan, projectId, material } = await startWithBathroom();
  await actions.saveMaterial(projectId, aMaterial({ name: 'Grout' }));
  const [adhesive, grout] = plan(projectId).materials;
  await actions.selectQuote(material, null);
  expect(plan(projectId).materials[1]).toBe(grout);
  expect(plan(projectId).materials[0].material.quotes).toBe(adhesive.material.quotes);
  expect(plan(projectId).materials[0].choice).toBeNull();
});
