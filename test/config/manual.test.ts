import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { anchorOf } from '@/screens/help/manual/anchors';

const inManual = (name) => path.join(__dirname, '../../docs/manual', name);
const pages = readdirSync(inManual('.')).filter((name) => name.endsWith('.md'));
const videos = readdirSync(inManual('videos')).map((name) => `videos/${name}`);
const textOf = (page) => readFileSync(inManual(page), 'utf8');
const linksOf = (page) => Array.from(textOf(page).matchAll(/\]\(([^)#]+)/g), (match) => match[1]);

test('the index, docs/manual/README.md, lists every page and video', () => {
  const listed = ['README.md', ...linksOf('README.md')];
  expect([...pages, ...videos].filter((name) => !listed.includes(name))).toEqual([]);
});

test.each(pages)('%s starts with its title, and its links and pictures exist', (page) => {
  expect(textOf(page)).toMatch(/^# /);
  expect(linksOf(page).filter((link) => !link.startsWith('http') && !existsSync(inManual(link)))).toEqual([]);
  // The app carries only these.
  for (const [, picture] of textOf(page).matchAll(/!\[[^\]]*\]\(([^)]+)/g))
    expect(picture).toMatch(/^images\/.+\.png$/);
});

test('anchors are spelled as GitHub spells them', () => {
  expect(['How far to trust it', 'Gauss-Krüger (6°), **UTM**'].map(anchorOf)).toEqual([
    'how-far-to-trust-it',
    'gauss-krüger-6-utm',
  ]);
});

test('every link to a section finds its heading', () => {
  const anchorsOf = (page) => Array.from(textOf(page).matchAll(/^#+ (.+)$/gm), (match) => anchorOf(match[1]));
  const lost = pages.flatMap((page) =>
    Array.from(textOf(page).matchAll(/\]\(([^):#]*)#([^)]+)/g))
      .filter(([, file, anchor]) => !anchorsOf(file || page).includes(anchor))
      .map(([link]) => `${page}: ${link}`),
  );
  expect(lost).toEqual([]);
});

test('the three videos take under 3 MB in all', () => {
  expect(videos).toHaveLength(3);
  expect(videos.reduce((sum, name) => sum + statSync(inManual(name)).size, 0)).toBeLessThan(3e6);
});
