import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const FORBIDDEN_SOURCE = /\/(dev|test|__tests__|e2e|tools|apps\/web)\/|\.test\./;

interface NativeConfig {
  extra: { serverUrl: string };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

function runExpo(args: string[], serverUrl: string = 'https://HSE.northline.example/'): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: path.join(import.meta.dirname, '..'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

/** The repository's own modules in one platform's bundle, according to its source map. */
function listOwnSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .filter((source) => !source.includes('/node_modules/'));
}

describe('expo export', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'toeboard-bundles-'));
  // The Hermes compiler has no Linux Arm build, and minification does not change the module list.
  const flags = ['--source-maps', '--no-bytecode', '--no-minify'];
  before(() => runExpo(['export', '--output-dir', outputDirectory, ...flags]));
  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of ['ios', 'android']) {
    it(`bundles the phone adapters for ${platform}`, () => {
      const sources = listOwnSources(outputDirectory, platform);
      assert.ok(sources.includes('/apps/mobile/src/native/phone-device.ts'));
    });

    it(`bundles no dev, test or browser module for ${platform}`, () => {
      const sources = listOwnSources(outputDirectory, platform);
      const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
      assert.deepEqual(forbiddenSources, []);
    });
  }
});

describe('expo config', () => {
  let config: NativeConfig;
  before(() => {
    const output = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
    config = { ...output._internal.modResults, extra: output.extra };
  });

  it('normalizes EXPO_PUBLIC_SERVER_URL to an origin', () => {
    assert.equal(config.extra.serverUrl, 'https://hse.northline.example');
  });

  it('rejects an EXPO_PUBLIC_SERVER_URL without a scheme', () => {
    assert.throws(() => runExpo(['config'], 'hse.example:3000'), /must be an http or https URL/);
  });

  it('declares only the Android permissions that the app uses', () => {
    const permissions = config.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    assert.deepEqual(permissions.sort(), [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // expo-image-picker requires it for the camera on Android 9 and older.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares only the iOS permissions that the app uses', () => {
    const keys = Object.keys(config.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares no iOS entitlement', () => {
    assert.deepEqual(config.ios.entitlements, {});
  });
});
