import * as fc from 'fast-check';
import { JsonSplitter } from '@/backup/splitJson';
import { text } from '../support/arbitraries';
import { SEEDED } from '../support/inputs';

const key = fc.oneof(text(4), fc.constantFrom('images', '__proto__'));
const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(text(), fc.integer(), fc.constantFrom(null, true, 1.5)),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(key, tie('value'), { maxKeys: 3 }),
  ),
}));
const document = fc
  .tuple(fc.dictionary(key, value, { maxKeys: 4 }), fc.nat(2))
  .map(([root, indent]) => JSON.stringify(root, null, indent));
const chunkSizes = fc.array(fc.nat(9), { maxLength: 5 }).map((sizes) => [...sizes, 1]);

function split(source, sizes) {
  const splitter = new JsonSplitter();
  const pieces = [];
  for (let at = 0, turn = 0; at < source.length; turn++) {
    pieces.push(...splitter.push(source.slice(at, (at += sizes[turn % sizes.length]))));
  }
  return { root: splitter.end(), pieces };
}

function outcome(parse) {
  try {
    return JSON.stringify(parse());
  } catch {
    return 'refused';
  }
}

test('in chunks of any size it reads what JSON.parse reads, and hands out each piece under its key', () => {
  const isContainer = (item) => typeof item === 'object' && item !== null;
  fc.assert(
    fc.property(document, chunkSizes, (source, sizes) => {
      const root = JSON.parse(source);
      const pieces = Object.entries(root).flatMap(([key, member]) =>
        isContainer(member)
          ? Object.values(member)
              .filter(isContainer)
              .map((value) => ({ key, value }))
          : [],
      );
      expect(JSON.stringify(split(source, sizes))).toBe(JSON.stringify({ root, pieces }));
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('after random damage it still agrees with JSON.parse', () => {
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.nat(2), fc.oneof(text(2), fc.constantFrom('[0]', '1', '{}'))),
    { minLength: 1, maxLength: 3 },
  );
  fc.assert(
    fc.property(document, edits, chunkSizes, (source, changes, sizes) => {
      // The opening brace stays: the reader has checked it before.
      const damaged = changes.reduce((current, [place, removed, inserted]) => {
        const at = 1 + (place % current.length);
        return current.slice(0, at) + inserted + current.slice(at + removed);
      }, source);
      expect(outcome(() => split(damaged, sizes).root)).toBe(outcome(() => JSON.parse(damaged)));
    }),
    { ...SEEDED, numRuns: 5000 },
  );
});
