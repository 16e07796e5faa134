import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { palettes } from '@/theme/tokens';
import { expo } from '../../app.json';

const folder = mkdtempSync(join(tmpdir(), 'wholepack-'));
const generated = (path) => readFileSync(join(folder, path), 'utf8');
const node = (args, env) =>
  spawnSync(process.execPath, args, {
    cwd: folder,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });

afterAll(() => rmSync(folder, { recursive: true }));

describe('the native projects that Expo generates', () => {
  beforeAll(() => {
    for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path, join(folder, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
    const { status, stderr } = node(
      [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
      {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        NODE_ENV: 'production',
      },
    );
    if (status !== 0) throw new Error(stderr);
  });

  test('Android asks only for what the app uses, and is left out of cloud backups', () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    const permissions = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)];
    const named = (isRemoved) =>
      permissions
        .filter(([tag]) => tag.includes('"remove"') === isRemoved)
        .map(([, name]) => name)
        .sort();
    // The image picker's own manifest adds CAMERA.
    expect(named(false)).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    expect(named(true)).toEqual(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('iOS starts through a scene, and both phones stay upright', () => {
    const plist = generated('ios/Wholepack/Info.plist');
    expect(plist).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(/UISupportedInterfaceOrientations<\/key>[^]*?<\/array>/.exec(plist)[0]).not.toContain(
      'Landscape',
    );
    expect(generated('android/app/src/main/AndroidManifest.xml')).toContain(
      'screenOrientation="portrait"',
    );
  });

  test('iOS asks only for the camera and the library, and its documents are left out of iCloud', () => {
    const reasons = [
      ...generated('ios/Wholepack/Info.plist').matchAll(
        /NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g,
      ),
    ];
    expect(reasons.map(([, use, firstWord]) => `${use}: ${firstWord}`)).toEqual([
      'Camera: Wholepack',
      'PhotoLibrary: Wholepack',
    ]);
    expect(generated('ios/Wholepack/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*\{[^}]*isExcludedFromBackup = true/,
    );
  });
});

test.each([
  ['', 1],
  ['http://pages.test', 1],
  ['https://pages.test/wholepack', 0],
])('with the site address %j, the release check exits with %d', (address, expected) => {
  const { status, stderr } = node([resolve('scripts/check-site-url.js')], {
    EXPO_PUBLIC_SITE_URL: address,
  });
  expect([status, stderr.includes('Set EXPO_PUBLIC_SITE_URL')]).toEqual([expected, expected === 1]);
});

test('the splash screen and the two pages use the colour tokens', () => {
  const [, splash] = expo.plugins.find(([name]) => name === 'expo-splash-screen');
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
    palettes.light.page,
    palettes.dark.page,
  ]);

  const [light, dark] = readFileSync('site/style.css', 'utf8')
    .split('prefers-color-scheme')
    .map((css) =>
      Object.fromEntries(
        [...css.matchAll(/--([\w-]+): (#\w+)/g)].map(([, name, color]) => [name, color]),
      ),
    );
  expect(palettes).toMatchObject({ light, dark: { ...light, ...dark } });
  expect(dark.page).toBeDefined();
});
