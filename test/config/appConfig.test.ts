import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { palette } from '@/assets/theme';

import { dependencies } from '../../package.json';
import withoutIosBackup from '../../plugins/withoutIosBackup';

const root = path.join(__dirname, '../..');
const namesIn = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);
const [permissionTable] = /^\| For .*(\n\|.*)+/m.exec(
  readFileSync(path.join(root, 'docs/phones.md'), 'utf8'),
);

describe('the native settings that Expo generates', () => {
  let config, manifest, infoPlist;

  beforeAll(() => {
    const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    config = JSON.parse(execFileSync(process.execPath, args, { cwd: root, env, encoding: 'utf8' }));
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  const permission = (name) =>
    manifest['uses-permission'].find(({ $ }) => $['android:name'] === `android.permission.${name}`)?.$;

  test('keep projects out of Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('keep projects out of iOS backups', () => {
    expect(config.plugins).toContain('./plugins/withoutIosBackup');
  });

  test("with the libraries' manifests merged in, hold just the permissions that docs/phones.md explains", () => {
    const declared = Object.keys(dependencies)
      .map((name) => path.join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((file) => namesIn(readFileSync(file, 'utf8'), /<uses-permission[^>]*\.permission\.(\w+)/g));
    const own = manifest['uses-permission'].map(({ $ }) => $['android:name'].split('.').pop());
    const merged = [...own, ...declared].filter((name) => permission(name)?.['tools:node'] !== 'remove');
    expect(new Set(merged)).toEqual(new Set(namesIn(permissionTable, /`([A-Z_]+)`/g)));
  });

  test('hold just the iOS permissions that docs/phones.md explains, and work in the background only for tracks', () => {
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(new Set(asked)).toEqual(new Set(namesIn(permissionTable, /`(NS\w+)`/g)));
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('never check for updates', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('ask for a precise position, and say why', () => {
    expect(permission('ACCESS_FINE_LOCATION')).toEqual({ 'android:name': expect.any(String) });
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/field points/);
  });

  test('let a track go on with the screen off, without asking for location at all times', () => {
    for (const name of ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION', 'RECEIVE_BOOT_COMPLETED'])
      expect(permission(name)).toEqual({ 'android:name': expect.any(String) });
    expect(permission('ACCESS_BACKGROUND_LOCATION')).toBeUndefined();
    expect(Object.keys(infoPlist).filter((key) => key.startsWith('NSLocationAlways'))).toEqual([]);
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/tracks/);
  });

  test('let the compass sample quickly, and say what the motion sensors are for', () => {
    expect(permission('HIGH_SAMPLING_RATE_SENSORS')).toEqual({ 'android:name': expect.any(String) });
    expect(infoPlist.NSMotionUsageDescription).toMatch(/dip direction/);
  });

  test('ask for the camera and microphone, and say why', () => {
    expect(permission('CAMERA')).toEqual({ 'android:name': expect.any(String) });
    expect(permission('RECORD_AUDIO')).toEqual({ 'android:name': expect.any(String) });
    expect(infoPlist.NSCameraUsageDescription).toMatch(/outcrops and core/);
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/audio notes/);
    expect(infoPlist.NSPhotoLibraryUsageDescription).toMatch(/your project/);
  });

  test("start dark, on the theme's background", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
    expect(config.backgroundColor).toBe(palette.screen);
  });
});

describe('the iOS backup plugin', () => {
  async function applyTo(contents) {
    const { mods } = withoutIosBackup({ name: 'app', slug: 'app' });
    const result = await mods.ios.appDelegate({
      modRequest: {},
      modResults: { language: 'swift', contents },
    });
    return result.modResults.contents;
  }

  test("excludes Documents at launch in Expo's own template, once", async () => {
    const template = path.join(root, 'node_modules/expo/template.tgz');
    const original = execFileSync('tar', ['-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift']);
    const edited = await applyTo(original.toString());
    expect(edited).toMatch(
      /-> Bool \{\n {4}var documents[^}]*isExcludedFromBackup = true[^}]*startReactNative/,
    );
    expect(await applyTo(edited)).toBe(edited);
  });

  test('stops the build where it cannot', async () => {
    await expect(applyTo('class AppDelegate {}')).rejects.toThrow('AppDelegate has changed');
  });
});
