import { openDatabase } from '@/db/database';
import { readProjects } from '@/db/services/projects';
import { insertRecords } from '@/db/services/records';
import type { Device } from '@/device/device';
import type { SqlConnection } from '@/device/sqlite';
import { projectRecord } from '@/planning/schemas';
import household from './household.backup.json';

/** Fills an empty database with the sample household. */
export async function loadSample(device: Device, connection: SqlConnection): Promise<void> {
  const database = await openDatabase(connection, device.crypto.newId);
  if ((await database.read(readProjects)).length > 0) return;
  const projects = household.projects.map((project) => projectRecord.parse(project));
  await database.write((tx) => insertRecords(tx, { ...household, projects, images: [] }));
}
