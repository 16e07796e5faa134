import { openDatabaseAsync } from 'expo-sqlite';
import { connectExpoSqlite } from '@/device/expo/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Statements that echo their parameters. Like the real ones, each has a single cursor. */
async function connect() {
  const open = new Set();
  async function prepareAsync(source) {
    let bound;
    const statement = {
      async executeForRawResultAsync(params) {
        if (source === 'failing') throw new Error('database or disk is full');
        bound = params;
        return { getAllAsync: async () => [bound] };
      },
      async finalizeAsync() {
        open.delete(statement);
        if (source === 'failing') throw new Error('could not finalize');
      },
    };
    open.add(statement);
    return statement;
  }
  openDatabaseAsync.mockResolvedValue({ prepareAsync });
  return { ...(await connectExpoSqlite()), open };
}

test('a statement is kept for reuse, but never shared by two queries at once', async () => {
  const { query, open } = await connect();
  await query('select', [0]);
  const kept = [...open];
  expect(await Promise.all([query('select', [1]), query('select', [2])])).toEqual([[[1]], [[2]]]);
  expect([...open]).toEqual(kept);
});

test('bulk and failed statements are finalized, and the first error is the one reported', async () => {
  const { query, open } = await connect();
  await query('insert', Array(500).fill(0));
  await expect(query('failing', [])).rejects.toThrow('disk is full');
  expect(open.size).toBe(0);
});
