import { moneyOf, movementsByMaterial, quantityOf } from '@/planning/ledger';
import { MAX_PHOTOS } from '@/planning/limits';
import { groupBy } from '@/planning/lists';
import type { Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import { describeRecord } from './describe';
import type { Kind } from './format';

type RecordOf<K extends Kind> = Records[K][number];
type Fault = string | false;

/** Refuses records that repeat an id, or that refer to what is missing or belongs elsewhere. */
export function checkReferences(records: Records): void {
  function check<K extends Kind>(kind: K, faultIn: (record: RecordOf<K>) => Fault) {
    records[kind].forEach((record, index) => {
      const fault = faultIn(record);
      if (fault) throw new Refusal(`${describeRecord(records, kind, index)} ${fault}.`);
    });
  }

  function byId<K extends Kind>(kind: K) {
    const index = new Map<string, RecordOf<K>>();
    check(kind, (record) => {
      const isRepeat = index.has(record.id);
      index.set(record.id, record);
      return isRepeat && 'has the same id as an earlier one';
    });
    return index;
  }

  const projects = byId('projects');
  const materials = byId('materials');
  const quotes = byId('quotes');
  const purchases = byId('batches');
  byId('lines');
  byId('images');
  const photosOf = groupBy(records.images, (image) => image.ownerType + image.ownerId);

  const missing = (id: string | null, among: ReadonlyMap<string, unknown>, noun: string): Fault =>
    id !== null && !among.has(id) && `refers to a ${noun} that is missing from the backup`;

  const strayQuote = (id: string | null, materialId: string): Fault =>
    missing(id, quotes, 'quote') ||
    (id !== null &&
      quotes.get(id)?.materialId !== materialId &&
      'refers to a quote of another material');

  check('projects', ({ copiedFromId }) => missing(copiedFromId, projects, 'project'));
  check(
    'materials',
    ({ id, projectId, selectedQuoteId }) =>
      missing(projectId, projects, 'project') || strayQuote(selectedQuoteId, id),
  );
  check('quotes', ({ materialId }) => missing(materialId, materials, 'material'));
  check('batches', ({ projectId }) => missing(projectId, projects, 'project'));
  check(
    'lines',
    ({ batchId, materialId, quoteId }) =>
      missing(batchId, purchases, 'purchase') ||
      missing(materialId, materials, 'material') ||
      (purchases.get(batchId)?.projectId !== materials.get(materialId)?.projectId &&
        'refers to a material of another project') ||
      strayQuote(quoteId, materialId),
  );
  const linesOf = groupBy(records.lines, ({ batchId }) => batchId);
  const movements = movementsByMaterial(
    records.batches.map(({ id, kind }) => ({ kind, lines: linesOf.get(id) ?? [] })),
  );
  const purchasesIn = groupBy(records.batches, ({ projectId }) => projectId);
  check(
    'materials',
    ({ id }) => quantityOf(movements.get(id)).lt(0) && 'has more returned than bought',
  );
  check(
    'projects',
    ({ id }) => moneyOf(purchasesIn.get(id) ?? []).actual.lt(0) && 'has more refunded than paid',
  );
  check(
    'images',
    ({ id, ownerType, ownerId }) =>
      (ownerType === 'material'
        ? missing(ownerId, materials, 'material')
        : missing(ownerId, purchases, 'purchase')) ||
      (photosOf.get(ownerType + ownerId)?.[MAX_PHOTOS]?.id === id &&
        `is one more than the ${MAX_PHOTOS} that a material or purchase can have`),
  );
}
