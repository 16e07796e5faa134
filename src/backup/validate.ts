import * as v from 'valibot';
import { APP_SCHEMA } from '@/db/migrations';
import { upgrade } from '@/db/migrations/upgrades';
import type { Crypto } from '@/device/crypto';
import type { Records } from '@/planning/records';
import { Refusal } from '@/planning/Refusal';
import {
  instant,
  lineRecord,
  materialRecord,
  photoRecord,
  projectRecord,
  purchaseRecord,
  quoteRecord,
} from '@/planning/schemas';
import { describeRecord } from './describe';
import { digestOf, type Seal } from './digest';
import { FORMAT_VERSION, NOT_A_BACKUP, type Kind } from './format';
import { checkReferences } from './references';

export interface Backup {
  exportedAt: string;
  seal: Seal;
  records: Records;
}

type Json = Record<string, unknown>;

/** Fields whose keys do not already read as the user's words once split. */
const FIELD_WORDS: Record<string, string> = {
  currencyCode: 'currency',
  requiredQty: 'required quantity',
  wastePct: 'waste allowance',
  requiredSum: 'sum',
  alreadyHave: '“Already have”',
  isTicked: 'tick',
  hasEnough: '“I have enough”',
  createdAt: 'creation time',
  updatedAt: 'time of last change',
};

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const field = issue.path?.[0].key;
  if (typeof field !== 'string') return 'is not a record';
  // The reader gives a file name only to a photo that matches its hash.
  if (field === 'fileName') return 'is damaged: its photo does not match its hash';
  const words = FIELD_WORDS[field] ?? field.replace(/[A-Z]/g, ' $&').toLowerCase();
  const rule = issue.type === 'check' ? issue.message.replace(/^\w+/, ': expected') : '';
  return `has no valid ${words}${rule}`;
}

/** The records of a backup or a snapshot, in this release's schema. */
export function recordsIn(written: Json): Records {
  const json = upgrade(written, checkVersion(written.appSchema, APP_SCHEMA, 'data version'));
  function list<Schema extends v.GenericSchema>(
    kind: Kind,
    schema: Schema,
  ): v.InferOutput<Schema>[] {
    const items = json[kind];
    if (!Array.isArray(items)) {
      throw new Refusal(`This backup is incomplete: it has no list of ${kind}.`);
    }
    return items.map((item, index) => {
      const result = v.safeParse(schema, item);
      if (result.success) return result.output;
      throw new Refusal(`${describeRecord(json, kind, index)} ${describeIssue(result.issues[0])}.`);
    });
  }

  const records = {
    projects: list('projects', projectRecord),
    materials: list('materials', materialRecord),
    quotes: list('quotes', quoteRecord),
    batches: list('batches', purchaseRecord),
    lines: list('lines', lineRecord),
    images: list('images', photoRecord),
  };
  checkReferences(records);
  return records;
}

function checkVersion(version: unknown, newest: number, name: string): number {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw new Refusal(`This backup has an unknown ${name}.`);
  }
  if (version > newest) {
    throw new Refusal(
      'This backup was made by a newer version of Wholepack. Update the app to open it.',
    );
  }
  return version;
}

export async function validateBackup(json: Json, crypto: Crypto): Promise<Backup> {
  if (json.formatVersion === undefined) throw new Refusal(NOT_A_BACKUP);
  checkVersion(json.formatVersion, FORMAT_VERSION, 'format version');
  const records = recordsIn(json);
  if (!v.is(instant, json.exportedAt)) throw new Refusal('This backup has no valid export date.');
  const exportedAt = v.parse(instant, json.exportedAt);
  if (json.digest === undefined) return { exportedAt, seal: 'none', records };
  const digest = await digestOf(json as Record<Kind, object[]>, crypto);
  return {
    exportedAt,
    seal: digest === String(json.digest).toLowerCase() ? 'intact' : 'broken',
    records,
  };
}
