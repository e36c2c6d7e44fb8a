import fc from 'fast-check';

import { rqdColors, stripInks, structureColours } from '@/assets/theme';
import { holeFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { loggedProject, saveDomain, saveSample } from '@test/support/samples';

import { codeColor } from '../codes/codeColor';
import { toCheckIn } from '../recordChecks';
import { blankStructure } from '../structures/structureForm';
import { surveyCaveat, stripContent } from './stripContent';
import { StripLog } from './stripLog';
import { movedView, viewAround, wholeView } from './stripView';

const structure = (fields) => ({ ...blankStructure({ pointId: null, holeId: 'hole' }, 'joint'), ...fields });

/** The log on a screen, with 500 points for its depths. */
function drawn(project, view = undefined, unit: 'm' | 'ft' = 'm') {
  const hole = project.get('hole', 'hole');
  const content = stripContent(hole, project, toCheckIn(hole, project, unit), unit);
  const log = new StripLog(content, 'screen', 336);
  const scale = log.scaleOf(view ?? wholeView(content.endM), 500 + log.trim);
  const drawing = log.draw(scale);
  const text = (words) => drawing.texts.find((each) => each.text === words);
  return {
    content,
    drawing,
    text,
    depthY: (y) => y - scale.top,
    tap: (heading, y) => log.recordsAt(scale, text(heading).x, scale.top + y).map(({ id }) => id),
    boxes: (color) =>
      drawing.paths
        .filter(({ fill }) => fill === color)
        .flatMap(({ d }) => [...d.matchAll(/M([\d.]+) ([\d.]+)h([\d.]+)v([\d.]+)/g)])
        .map(([, x, y, width, height]) => ({ x: +x, y: +y - scale.top, width: +width, height: +height })),
  };
}

async function holeOf(totalDepthM, runs, structures = []) {
  const project = await memoryProject();
  await project.saveAll([
    { kind: 'hole', id: 'hole', fields: holeFields({ azimuthDeg: 90, dipDeg: -60, totalDepthM }) },
    ...runs.map((fields, place) => ({ kind: 'run', id: `run-${place}`, fields })),
    ...structures.map((fields, place) => ({ kind: 'structure', id: `structure-${place}`, fields })),
  ]);
  return project;
}

const RUN = runFields('hole', 10, 13, { recoveredM: 2.7, solidM: 2.4, piecesM: 1.8, fractureCount: 7 });

test('a run lies at its depths, with bars as long as its figures, and RQD in its class colour', async () => {
  const { boxes, text } = drawn(await holeOf(20, [RUN]));
  const [tcrTrack, rqdTrack] = boxes(stripInks.screen.track);
  const [[tcr], [rqd]] = [boxes(stripInks.screen.recovery), boxes(rqdColors.fair)];
  expect(rqd.y).toBeCloseTo(250, 1);
  expect(Math.abs(rqd.height - 75)).toBeLessThan(1);
  expect(tcr.width / tcrTrack.width).toBeCloseTo(0.9, 2);
  expect(rqd.width / rqdTrack.width).toBeCloseTo(0.6, 2);
  expect(['90', '60', '2.3'].map(text)).not.toContain(undefined);
});

test('a blank has a dash and no bar, and a zero has a sliver', async () => {
  const runs = [runFields('hole', 0, 3, { piecesM: 0 }), runFields('hole', 3, 6, { piecesM: null })];
  const { boxes, text } = drawn(await holeOf(6, runs));
  expect(boxes(rqdColors.veryPoor)).toMatchObject([{ y: 0 }]);
  expect(text('–')).toBeDefined();
});

test('a bar lies over its track, even where a lithology has its colour', async () => {
  const project = await holeOf(20, [runFields('hole', 0, 3, { piecesM: 2.4 })]);
  const lithology = Array.from({ length: 500 }, (_, code) => `X${code}`).find(
    (code) => codeColor(code) === rqdColors.good,
  );
  await saveDomain(project, 'domain', 0, 3, { lithology: lithology ?? 'BAS' });
  const fills = drawn(project).drawing.paths.map(({ fill }) => fill);
  expect(fills.lastIndexOf(rqdColors.good)).toBeGreaterThan(fills.lastIndexOf(stripInks.screen.track));
});

test('in feet, the axis has round feet, and fractures are per foot', async () => {
  const { text, depthY } = drawn(await holeOf(30.48, [RUN]), undefined, 'ft');
  expect(depthY(text('70').y) - depthY(text('20').y)).toBeCloseTo(250, 1);
  expect(['ft', '100', '0.71'].map(text)).not.toContain(undefined);
});

test('a structure stands at its dip with its tail to the dip direction, and is hollow without a plane', async () => {
  // In a hole at 090/-60, alpha 45 and beta 0 are 270/75.
  const project = await holeOf(
    20,
    [],
    [
      structure({ depthM: 4, dipDeg: 0, type: 'bedding' }),
      structure({ depthM: 8, alphaDeg: 45, betaDeg: 0 }),
      structure({ depthM: 12, dipDeg: 90, dipDirDeg: 180 }),
      structure({ depthM: 16, alphaDeg: 45 }),
    ],
  );
  const { drawing, content, depthY } = drawn(project);
  const places = (fill) =>
    [...drawing.paths.find((path) => path.fill === fill).d.matchAll(/M([\d.]+) ([\d.]+)/g)].map(
      ([, x, y]) => [+x, depthY(+y)],
    );
  const [[[level]], [[steep, y], [upright]], [[hollow]]] = [
    structureColours.bedding,
    structureColours.joint,
    stripInks.screen.paper,
  ].map(places);
  expect((90 * (steep - level)) / (upright - level)).toBeCloseTo(75, 1);
  expect(y).toBeCloseTo(200, 1);
  expect(hollow).toBeLessThan(level);
  expect(drawing.paths.find(({ stroke }) => stroke === stripInks.screen.text).d).toMatch(
    /^M[\d. ]+l-11 0M[\d. ]+l0 11$/,
  );

  expect(surveyCaveat(content)).toContain('collar’s direction alone');
  await project.save('surveyStation', 'station', { holeId: 'hole', depthM: 20, azimuthDeg: 91, dipDeg: -59 });
  expect(surveyCaveat(drawn(project).content)).toBeUndefined();
});

test('a very long hole draws no more than there is room for, and hides neither bad ground nor a rare fault', async () => {
  const runs = Array.from({ length: 1500 }, (_, run) =>
    runFields('hole', run, run + 1, { recoveredM: 1, piecesM: run === 701 ? 0.1 : 1 }),
  );
  const structures = Array.from({ length: 6000 }, (_, each) =>
    structure({ depthM: each / 4, alphaDeg: 45, betaDeg: 90, type: each === 1234 ? 'fault' : 'joint' }),
  );
  const { drawing, boxes } = drawn(await holeOf(1500, runs, structures));
  expect(drawing.paths.flatMap(({ d }) => d.match(/M/g)).length).toBeLessThan(1500);
  const [bad] = boxes(rqdColors.veryPoor);
  expect(Math.abs(bad.y - 701 / 3)).toBeLessThan(2.5);
  expect(drawing.paths.map(({ fill }) => fill)).toContain(structureColours.fault);
});

test('a tap gives the record under it, or the near ones to choose from', async () => {
  const project = await loggedProject();
  await saveDomain(project, 'domain', 0, 10, { lithology: 'BAS' });
  await project.save('run', 'deep', runFields('hole', 4, 7, { piecesM: 1 }));
  await project.save('structure', 'joint', structure({ depthM: 5, dipDeg: 45, dipDirDeg: 0 }));
  const sample = await saveSample(project, 'A1', { fromM: 1, toM: 2 });
  const { tap } = drawn(project);
  expect(tap('RQD %', 70)).toEqual(['sound']);
  expect(tap('RQD %', 80)).toEqual(['sound', 'broken']);
  expect(tap('Lithology', 80)).toEqual(['domain']);
  expect(tap('Structures', 135)).toEqual(['joint']);
  expect(tap('Smp', 40)).toEqual([sample.id]);
  expect(tap('!', 100)).toEqual(['deep']);
  expect(tap('RQD %', 400)).toEqual([]);
});

test('a zoom holds its depth in place, and no move leaves the hole', () => {
  expect(movedView(wholeView(400), { zoom: 4, about: 0.25 }, 400)).toEqual({ fromM: 75, toM: 175 });
  expect(viewAround({ fromM: 1, toM: 4 }, 400)).toEqual({ fromM: 0, toM: 15 });
  const share = fc.double({ min: -2, max: 2, noNaN: true });
  const moves = fc.array(
    fc.record({ zoom: fc.double({ min: 0, max: 50, noNaN: true }), about: share, shift: share }),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), moves, (endM, steps) => {
      const { fromM, toM } = steps.reduce((view, move) => movedView(view, move, endM), wholeView(endM));
      expect([fromM >= 0, toM <= endM + 1e-9, toM - fromM >= 1 - 1e-9]).toEqual([true, true, true]);
    }),
    { seed: 1 },
  );
});
