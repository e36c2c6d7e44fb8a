import { expect, type Page } from '@playwright/test';

import { BLANK_HOLE } from '@/geology/holes/holeForm';
import { blankPoint } from '@/geology/points/pointForm';
import { blankStructure } from '@/geology/structures/structureForm';

import { button, openTab, row } from './controls';
import { expectOnMap, openMap } from './map';
import { openProjectOf } from './records';
import { openVisibility, visibilitySheet } from './visibility';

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
  await openProjectOf(
    page,
    [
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
    ],
    { name: 'Ridge' },
  );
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
  await openVisibility(page);
  const sheet = visibilitySheet(page);
  await work(sheet);
  await button(sheet, 'Close').click();
}

export function switchOff(page: Page, group: string, value: string | RegExp): Promise<void> {
  return inSheet(page, async (sheet) => {
    await button(sheet, group).click();
    await sheet.getByRole('switch', { name: value }).click();
  });
}

/** Opens the map, and checks that it draws the 43 markers and those added, but for exactly these. */
export async function expectOffMap(page: Page, hidden: string[], added: string[] = []): Promise<void> {
  const everything = [...pointNames(1, 40), 'DH1', 'DH2', 'DH3', ...added];
  await openMap(page);
  await expectOnMap(
    page,
    everything.filter((name) => !hidden.includes(name)),
  );
}
