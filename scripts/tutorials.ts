// Records the tutorial videos from the browser build, each in a fresh sample project. Needs ffmpeg.
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

import { mapAtRest, openMap } from '../e2e/support/map';
import { sheetButton, sheetField, sheetSwitch, visibilitySheet } from '../e2e/support/visibility';
import { inDemoProjects } from './support/demoBrowser';
import { Film, FILM_SCALE } from './support/film';

/** The browser is given this as its GPS fix. It lies in the sample's invented ground. */
const FIX = { latitude: -30.7512, longitude: 121.4685, accuracy: 4 };

type Finders = Record<'button' | 'tab' | 'textbox' | 'radio', (name: string | RegExp) => Locator>;

const TUTORIALS: Record<string, (film: Film, page: Page, find: Finders) => Promise<void>> = {
  async 'log-a-point'(film, page, { button, textbox, radio }) {
    await film.say('To log a point, tap the plus on the Points tab.');
    await page.context().setGeolocation(FIX);
    await film.tap(button('New point'));
    await page.getByText('GPS fix').waitFor();
    await film.say('The ID and the GPS fix fill themselves in. Tap the position to type another.');
    await film.say('Pick the codes, and describe the rock.');
    await film.tap(page.getByRole('combobox', { name: 'Lithology' }));
    await film.type(page.getByRole('dialog').getByRole('searchbox'), 'granite');
    await film.tap(page.getByRole('dialog').getByText('GRT Granite', { exact: true }));
    await film.type(textbox('Description'), 'Pink, coarse, cut by quartz veins');
    await film.say('Add each structure with its dip direction and dip.');
    await film.tap(button('Add structure'));
    await film.tap(page.getByRole('combobox', { name: 'Type' }));
    await film.tap(radio('Joint'));
    await film.type(textbox('Dip direction'), '120');
    await film.type(textbox('Dip'), '45');
    await film.tap(button('Save'));
    await film.say('Save works from any step, and needs no network.');
    await film.tap(button('Save'));
    await film.say('The point is in the list. Tap it to change it.');
  },

  async 'log-a-hole'(film, page, { button, tab, textbox }) {
    await film.say('To log a hole, open the Holes tab and tap the plus.');
    await film.tap(tab('Drillholes'));
    await page.context().setGeolocation(FIX);
    await film.tap(button('New drillhole'));
    await page.getByText('GPS fix').waitFor();
    await film.say('Check the hole ID and the position of the collar.');
    await film.tap(tab('Drilling'));
    await film.say('Type the azimuth and dip. Total depth can wait.');
    await film.type(textbox('Azimuth'), '90');
    await film.type(textbox('Dip'), '60');
    await film.tap(button('Save'));
    await film.say('The log opens. Tap the plus to add a run.');
    await film.tap(button('New run'));
    await film.say('Type the depths and lengths. TCR, SCR and RQD follow as you type.');
    const run = { From: '10', To: '13', Recovered: '2.7', Solid: '2.4', 'Pieces ≥10 cm': '1.8' };
    for (const [name, text] of Object.entries(run)) await film.type(textbox(name), text);
    await film.say('Save & next starts the next run where this one ended.');
    await film.tap(button('Save & next'));
    await film.tap(button('Done'));
    await film.say('The log lists each run with its RQD.');
  },

  async 'control-visibility'(film, page, { button, tab }) {
    await openMap(page);
    await film.say('Visibility chooses which points and holes the map shows.');
    await film.tap(button('Visibility'));
    await film.tap(sheetButton(page, 'Zoom to shown'));
    await mapAtRest(page);
    await film.say('Open a group. Switch its rows off, or tap Only.');
    await film.tap(sheetButton(page, /^Lithology/));
    await film.tap(sheetButton(page, /^Only BAS/));
    await film.say('One switch hides all points, or all holes.');
    await film.tap(sheetSwitch(page, 'Points'));
    await film.say('Filters ask about the data: here, holes with a run under RQD 25.');
    await film.tap(visibilitySheet(page).getByRole('radio', { name: /^Drillholes, / }));
    await film.tap(tab('Filters'));
    await film.type(sheetField(page, 'Any run below RQD'), '25');
    await film.tap(sheetButton(page, 'Zoom to shown'));
    await mapAtRest(page);
    await film.say('Hiding deletes nothing. Show all brings everything back.');
    await film.tap(sheetButton(page, 'Show all'));
    await film.tap(sheetButton(page, 'Close'));
    await film.say('All the points and holes are on the map again.');
  },
};

const [dist, folder, ...prefixes] = process.argv.slice(2);
void inDemoProjects(
  dist,
  TUTORIALS,
  prefixes,
  async (page, name, steps) => {
    const by = (role: keyof Finders) => (label: string | RegExp) =>
      page.getByRole(role, { name: label, exact: true });
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(FIX);
    const film = await Film.of(page);
    await steps(film, page, {
      button: by('button'),
      tab: by('tab'),
      textbox: by('textbox'),
      radio: by('radio'),
    });
    film.save(path.join(folder, `${name}.mp4`));
  },
  FILM_SCALE,
);
