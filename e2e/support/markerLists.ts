import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';

import { BLANK_HOLE } from '@/geology/holeForm';
import { blankPoint } from '@/geology/pointForm';
import { BLANK_PROJECT } from '@/geology/project';
import { blankStructure } from '@/geology/structureForm';

import { desktopShelf } from '../../scripts/support/desktop';
import { drawn, openMap } from './map';
import { openProject } from './projects';
import { seedFolder } from './seed';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const notice = (page: Page) => page.getByRole('status');
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A list's row. While rows are being selected it is a checkbox. */
export const row = (page: Page, name: string, role: 'button' | 'checkbox' = 'button') =>
  page.getByRole(role).filter({ has: page.getByText(name, { exact: true }) });

/** P`from` to P`to`. */
export const pointNames = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => `P${from + index}`);

/**
 * Opens the Points tab of a project with P1 to P12 in granite, P13 to P40 in basalt, and DH1 to DH3 with
 * no runs. P1, P2, P20 and DH1 have one joint each.
 */
export async function openFortyPoints(page: Page): Promise<void> {
  const at = (column, line) => ({ lat: -30.75 + line * 0.001, lon: 121.47 + column * 0.001 });
  const joint = (id, parent, dipDirDeg) => ({
    kind: 'structure',
    id,
    fields: {
      ...blankStructure({ pointId: null, holeId: null, ...parent }, 'joint'),
      depthM: parent.holeId ? 5 : null,
      dipDeg: 45,
      dipDirDeg,
    },
  });
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'geolog-seed-'));
  try {
    const shelf = desktopShelf(root);
    const project = await shelf.create({ ...BLANK_PROJECT, name: 'Ridge' });
    await project.saveAll([
      ...pointNames(1, 40).map((id, index) => ({
        kind: 'point',
        id,
        fields: {
          ...blankPoint(id),
          ...at(index % 5, Math.floor(index / 5)),
          lithology: index < 12 ? 'GRT' : 'BAS',
        },
      })),
      ...['DH1', 'DH2', 'DH3'].map((id, index) => ({
        kind: 'hole',
        id,
        fields: { ...BLANK_HOLE, ...at(index * 2, -1), name: id },
      })),
      ...['P1', 'P2', 'P20'].map((pointId, index) => joint(`joint-${pointId}`, { pointId }, index * 90)),
      joint('joint-DH1', { holeId: 'DH1' }, 270),
    ]);
    await shelf.close(project.id);
    await seedFolder(page, root);
  } finally {
    fs.rmSync(root, { recursive: true });
  }
  await openProject(page, 'Ridge');
  // Frames every marker before any is hidden.
  await openMap(page);
  await openTab(page, 'Points');
}

/** Holds the first row, then taps the others. */
export async function selectRows(page: Page, first: string, ...others: string[]): Promise<void> {
  await row(page, first).hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  for (const name of others) await row(page, name, 'checkbox').click();
}

/** Opens the sheet from a list, works it, and closes it. */
export async function inSheet(page: Page, work: (sheet) => Promise<void>): Promise<void> {
  await button(page, 'Visibility').click();
  const sheet = page.getByRole('dialog', { name: 'Visibility' });
  await work(sheet);
  await button(sheet, 'Close').click();
}

export function switchOff(page: Page, group: string, value: string | RegExp): Promise<void> {
  return inSheet(page, async (sheet) => {
    await button(sheet, group).click();
    await sheet.getByRole('switch', { name: value }).click();
  });
}

export async function openFromMenu(page: Page, name: string): Promise<void> {
  await button(page, 'Menu').click();
  await page.getByRole('menuitem', { name }).click();
}

/** In the open editor of a new point or hole. */
export async function typePosition(page: Page): Promise<void> {
  await radio(page, 'WGS 84').click();
  await page.getByRole('textbox', { name: 'Latitude' }).fill('-30.7465');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('121.4725');
}

/** Opens the map, and checks that it draws the 43 markers and those added, but for exactly these. */
export async function expectOffMap(page: Page, hidden: string[], added: string[] = []): Promise<void> {
  const everything = [...pointNames(1, 40), 'DH1', 'DH2', 'DH3', ...added];
  await openMap(page);
  await expect.poll(() => drawn(page)).toEqual(everything.filter((name) => !hidden.includes(name)).sort());
}
