import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { preProcessFile } from 'typescript';

function folderOf(specifier, importer) {
  const path = specifier.startsWith('@/')
    ? join('src', specifier.slice(2))
    : join(dirname(importer), specifier);
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ? path : dirname(path);
}

/** Each folder of the source, with the others that it imports. */
function folderGraph() {
  const graph = new Map();
  for (const name of readdirSync('src', { recursive: true })) {
    if (!/\.tsx?$/.test(name)) continue;
    const file = join('src', name);
    const imported = preProcessFile(readFileSync(file, 'utf8'))
      .importedFiles.filter(({ fileName }) => /^(\.|@\/)/.test(fileName))
      .map(({ fileName }) => folderOf(fileName, file))
      .filter((folder) => folder !== dirname(file));
    graph.set(dirname(file), new Set([...(graph.get(dirname(file)) ?? []), ...imported]));
  }
  return graph;
}

test('no folder imports one that leads back to it', () => {
  const graph = folderGraph();
  const isInCycle = (folder) => {
    const reached = new Set(graph.get(folder));
    for (const next of reached) graph.get(next)?.forEach((further) => reached.add(further));
    return reached.has(folder);
  };
  expect(graph.get(join('src', 'store'))).toContain(join('src', 'planning'));
  expect([...graph.keys()].filter(isInCycle)).toEqual([]);
});
