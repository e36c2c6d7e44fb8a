import fc from 'fast-check';

import { readForm } from '@/util/formRules';

import { BLANK_POSITION, parsePosition, positionToValues, withFix, withTyped } from './positionForm';
import { DEFAULT_PULKOVO_SHIFT } from './system';
import {
  coordinatesText,
  distanceWarning,
  readCoordinates,
  systemAs,
  withZoneText,
  zoneWarning,
} from './typedCoordinates';

const PROJECT = { crs: 'UTM', zone: 51, hemisphere: 'S', pulkovoShift: DEFAULT_PULKOVO_SHIFT };
const STORED = {
  lat: -30.750000001234,
  lon: 121.470000005678,
  elevM: 380.12345,
  accuracyM: 4,
  source: 'gps',
};
const FIX = { lat: -30.7, lon: 121.53, elevM: 412.3456, accuracyM: 6, timeMs: 0 };

/** Saves a form whose position has been through `edit`, and through JSON as a draft is. */
function save(start, edit = (values) => values, unit = 'm') {
  const rules = {
    toValues: (fields) => ({ position: positionToValues(fields, unit) }),
    parse: (values, read) => ({ ...parsePosition(values.position, read, PROJECT) }),
  };
  const position = JSON.parse(JSON.stringify(edit(positionToValues(start, unit))));
  return readForm(rules, start, { position }, unit);
}

function type(values, crs, change) {
  const shown = coordinatesText(values.exact, systemAs(crs, PROJECT));
  return withTyped(values, { ...shown, ...change }, PROJECT, 'm');
}

test('a new form is blank, not 0, 0, and cannot be saved so', () => {
  expect(positionToValues(BLANK_POSITION, 'm')).toMatchObject({ exact: null, elevation: '' });
  expect(save(BLANK_POSITION).errors).toEqual({ position: 'Take a GPS fix, or type the coordinates' });
});

test("a blank grid starts in the project's zone, and never guesses one", () => {
  expect(coordinatesText(null, PROJECT)).toMatchObject({ zone: '51', hemisphere: 'S', easting: '' });
  const otherGrid = systemAs('UTM', { ...PROJECT, crs: 'GK' });
  expect(coordinatesText(null, otherGrid)).toMatchObject({ zone: '', hemisphere: null });
});

test.each(['m', 'ft'])('an untouched position keeps every digit, in %s', (unit) => {
  expect(save(STORED, undefined, unit).fields).toEqual(STORED);
});

test.each(['WGS84', 'UTM', 'GK'])('typing in %s and typing it back changes nothing', (crs) => {
  const edit = (values) => type(type(values, crs, { lat: '1', easting: '1' }), crs, {});
  expect(save(STORED, edit).fields).toEqual(STORED);
});

test.each([
  ['WGS84', { lat: '55,7558', lon: ' 37.6173 ' }, 55.7558, 37.6173],
  ['UTM', { easting: '353548,897', northing: '6597103.888' }, -30.75, 121.47],
  ['GK', { northing: '6182341.067', easting: '7413305.557' }, 55.7558, 37.6173],
])('typing in %s makes the position manual, without an accuracy', (crs, text, lat, lon) => {
  const { fields, errors } = save({ ...STORED, lat: -31 }, (values) => type(values, crs, text));
  expect(errors).toEqual({});
  expect(fields).toEqual({
    lat: expect.closeTo(lat, 7),
    lon: expect.closeTo(lon, 7),
    elevM: STORED.elevM,
    accuracyM: null,
    source: 'manual',
  });
});

test.each([
  ['WGS84', { lat: '121.47' }, { lat: 'Type -90 to 90' }],
  ['WGS84', { lon: '' }, { lon: 'Type the longitude' }],
  ['UTM', { easting: '2,7,1' }, { easting: 'Type a number, such as 2.7' }],
  ['UTM', { zone: '51.5' }, { zone: 'Give a zone from 1 to 60' }],
  ['UTM', { zone: '51U' }, { hemisphere: 'Zone 51U is north' }],
  ['UTM', { northing: '16597103' }, { northing: expect.stringContaining('Check its digits') }],
  ['GK', { easting: '413305' }, { easting: expect.stringContaining('with its zone') }],
])('in %s, %j is an error on its field', (crs, text, errors) => {
  const edit = (values) => type(values, crs, text);
  expect(readCoordinates(edit(positionToValues(STORED, 'm')).typed, PROJECT)).toEqual({
    place: null,
    errors,
  });
  expect(save(STORED, edit).errors).toEqual({ position: Object.values(errors)[0] });
});

test('elevation is typed in feet, may be negative or blank, and leaves the fix alone', () => {
  const typed = (elevation) => save(STORED, (values) => ({ ...values, elevation }), 'ft');
  expect(typed('-100').fields).toEqual({ ...STORED, elevM: -30.48 });
  expect(typed('').fields).toEqual({ ...STORED, elevM: null });
  expect(typed('12x').errors.position).toBeDefined();
});

test('a fix is stored with its accuracy, and replaces only an elevation that a fix gave', () => {
  const taken = { lat: -30.7, lon: 121.53, accuracyM: 6, source: 'gps' };
  const after = (start, ...fixes) =>
    save(start, (values) => fixes.reduce((last, fix) => withFix(last, fix, 'm'), values)).fields;
  const noAltitude = { ...FIX, elevM: null };
  expect(after(BLANK_POSITION, FIX)).toEqual({ ...taken, elevM: 412.3 });
  expect(after(BLANK_POSITION, FIX, noAltitude).elevM).toBeNull();
  expect(after(STORED, FIX)).toEqual({ ...taken, elevM: STORED.elevM });
  expect(after(STORED, noAltitude, FIX).elevM).toBe(STORED.elevM);
  expect(save(STORED, (values) => withFix({ ...values, elevation: '400' }, FIX, 'm')).fields.elevM).toBe(400);
  expect(save(STORED, (values) => withFix({ ...values, elevation: '' }, FIX, 'm')).fields.elevM).toBe(412.3);
});

test("typing over an automatic fix drops the phone's elevation too", () => {
  const edit = (values) => type(withFix(values, FIX, 'm', true), 'WGS84', { lat: '-28' });
  expect(save(BLANK_POSITION, edit).fields).toMatchObject({ lat: -28, elevM: null, source: 'manual' });
});

test('whatever the fields show can be read back', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const places = fc.record({ lat: degrees(89), lon: degrees(180) });
  fc.assert(
    fc.property(places, fc.constantFrom('WGS84', 'UTM', 'GK'), (place, crs) => {
      const reading = readCoordinates(coordinatesText(place, systemAs(crs, PROJECT)), PROJECT);
      expect(reading.place.lat).toBeCloseTo(place.lat, 7);
    }),
    { numRuns: 500 },
  );
});

test('a lost digit or sign that leaves the zone is warned of', () => {
  const warning = (crs, text) => {
    const { typed } = type(positionToValues(STORED, 'm'), crs, text);
    return zoneWarning(readCoordinates(typed, PROJECT).place, typed, PROJECT);
  };
  expect(warning('UTM', { easting: '353550' })).toBeNull();
  expect(warning('UTM', { easting: '35354' })).toMatch(/lies in zone 50/);
  expect(warning('WGS84', { lat: '30.75' })).toMatch(/far outside/);
  expect(warning('UTM', { hemisphere: 'N' })).toMatch(/far outside/);
  expect(warning('WGS84', { lat: '0.2' })).toBeNull();
  expect(warning('WGS84', { lon: '-121.47' })).toMatch(/far outside the project's UTM zone 51 south/);
});

test.each([
  ['51J', 'N', 'S'],
  ['51 j', null, 'S'],
  ['51N', 'S', 'N'],
  // S is a northern band, or means south, so the switch decides.
  ['51S', 'S', 'S'],
  ['51S', 'N', 'N'],
])('zone %s, with the switch at %s, is zone 51 %s', (zone, switched, hemisphere) => {
  const typed = withZoneText({ ...coordinatesText(STORED, PROJECT), hemisphere: switched }, zone);
  const { place } = readCoordinates(typed, PROJECT);
  expect(place).toEqual(readCoordinates({ ...typed, zone: '51', hemisphere }, PROJECT).place);
  expect(place.lat < 0).toBe(hemisphere === 'S');
});

describe('Gauss-Krüger', () => {
  const free = { ...PROJECT, crs: 'GK', zone: null, hemisphere: null };
  const fixed = { ...free, zone: 7 };
  function read(northing, easting, project) {
    const typed = { ...coordinatesText(null, project), northing, easting };
    const { place } = readCoordinates(typed, project);
    return { ...place, warning: zoneWarning(place, typed, project) };
  }

  test.each(['7413305.557', '413305.557'])("easting %s is read in the project's zone", (easting) => {
    expect(read('6182341.067', easting, fixed)).toEqual({
      lat: expect.closeTo(55.7558, 7),
      lon: expect.closeTo(37.6173, 7),
      warning: null,
    });
  });

  test('X and Y swapped warn, by the zone or else by the distance from the last point', () => {
    expect(read('7413305', '6182341', free).warning).toMatch(/X and Y are not swapped/);
    expect(read('7413305', '6182341', fixed).warning).toMatch(/far outside/);
    const last = [{ name: 'P-001', ...read('6482000', '7413000', free) }];
    expect(distanceWarning(read('7413305', '6482341', free), last, 'm')).toMatch(/km from P-001/);
    expect(distanceWarning(read('6482341', '7413305', free), last, 'm')).toBeNull();
  });
});
