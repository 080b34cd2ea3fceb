import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { LANGUAGES } from '@baton/domain';
import { beforeAll, expect, it } from 'vitest';

import permissionPrompts from '../../permissionPrompts.json';

/** What a native build would be given, after every config plugin has run. */
async function resolveConfig(serverUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['scripts/expo.js', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl } },
  );
  const { locales, _internal } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;
  return { locales, ios, manifest: android.manifest.manifest };
}

let config: Awaited<ReturnType<typeof resolveConfig>>;
beforeAll(async () => {
  config = await resolveConfig('https://tasks.example.com');
});

it('opens baton:// links on both platforms', () => {
  expect(config.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('baton');
  expect(config.manifest.application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({ data: [{ $: { 'android:scheme': 'baton' } }] }),
  );
});

it('is entitled to time-sensitive alerts', () => {
  expect(config.ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(
    true,
  );
});

it('words every iOS permission prompt itself, in every language', () => {
  const prompts = Object.entries(config.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(prompts)).toEqual(permissionPrompts.en.ios);
  expect(config.ios.infoPlist.CFBundleLocalizations.sort()).toEqual([...LANGUAGES].sort());
  for (const language of LANGUAGES) {
    expect(Object.keys(config.locales[language].ios)).toEqual(
      Object.keys(permissionPrompts.en.ios),
    );
  }
});

it('asks Android for no more than it uses', () => {
  const permissions: { $: Record<string, string> }[] = config.manifest['uses-permission'];
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'INTERNET',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

it('allows plain HTTP on Android only in a build for such a server', async () => {
  const forOffice = await resolveConfig('http://192.168.1.20:3000');
  expect(config.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(forOffice.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});
