import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import ts from 'typescript';
import {expect, test} from 'vitest';

const ROOT = dirname(import.meta.dirname);

/** Each source file with those that it imports, for types too. */
function importGraph() {
  const files = readdirSync(ROOT, {recursive: true, encoding: 'utf8'}).filter(
    file => file.endsWith('.ts') && !/\.test\.ts$|testing\//.test(file),
  );
  return new Map(
    files.map(file => [
      file,
      ts
        .preProcessFile(readFileSync(join(ROOT, file), 'utf8'))
        .importedFiles.filter(({fileName}) => fileName.startsWith('.'))
        .map(({fileName}) => join(dirname(file), fileName))
        .flatMap(path => [`${path}.ts`, join(path, 'index.ts')])
        .filter(path => files.includes(path)),
    ]),
  );
}

test('no module of the server imports itself through others', () => {
  const graph = importGraph();
  const circles: string[] = [];
  const seen = new Set<string>();
  function walk(file: string, trail: string[]) {
    if (trail.includes(file)) {
      circles.push([...trail.slice(trail.indexOf(file)), file].join(' > '));
    }
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of graph.get(file)!) walk(next, [...trail, file]);
  }
  for (const file of graph.keys()) walk(file, []);

  expect(graph.get('server.ts')).toContain('routes.ts');
  expect(circles).toEqual([]);
});
