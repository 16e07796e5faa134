import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '../sqlite';
import { connectExpoSqlite } from './sqlite';

// expo-sqlite gives a path, and expo-file-system takes an address.
const fileOf = (name: string) => new File(`file://${defaultDatabaseDirectory}`, name);

export const expoDatabases: Databases = {
  connect: connectExpoSqlite,
  size: async (name) => (fileOf(name).exists ? fileOf(name).size : 0),
  async remove(name) {
    if (fileOf(name).exists) await deleteDatabaseAsync(name);
  },
};
