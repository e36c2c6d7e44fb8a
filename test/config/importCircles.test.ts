// ESLint's rule against circles passes over type-only imports, so TypeScript's own scanner is asked.
import fs from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const ENDINGS = ['.ts', '.tsx', '.web.ts', '.web.tsx', '/index.ts', '/index.tsx'];

function importsOf(file) {
  return ts.preProcessFile(fs.readFileSync(file, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    const stem = fileName.startsWith('.')
      ? path.posix.join(path.posix.dirname(file), fileName)
      : fileName.replace(/^@\//, 'src/');
    return ENDINGS.map((ending) => stem + ending).filter((candidate) => fs.existsSync(candidate));
  });
}

function circlesAmong(files, importsOfFile) {
  const [circles, done] = [[], new Set()];
  function visit(file, trail) {
    if (trail.includes(file)) return circles.push([...trail.slice(trail.indexOf(file)), file].join(' > '));
    if (done.has(file)) return;
    for (const imported of importsOfFile(file)) visit(imported, [...trail, file]);
    done.add(file);
  }
  for (const file of files) visit(file, []);
  return circles;
}

test('a circle is found', () => {
  expect(circlesAmong(['a'], (file) => ({ a: ['b'], b: ['c'], c: ['b'] })[file])).toEqual(['b > c > b']);
});

test('no source file imports itself through others, even for a type', () => {
  const files = fs
    .readdirSync('src', { recursive: true })
    .map((name) => `src/${name.replaceAll('\\', '/')}`)
    .filter((file) => /\.tsx?$/.test(file));
  expect(importsOf('src/App.tsx')).toContain('src/state/store.ts');
  expect(circlesAmong(files, importsOf)).toEqual([]);
});
