import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from './expo-cli';

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'watchpost-export-'));

const writeBundle = (platform: string, { sources = ['/index.ts'], byteCount = 1_000_000 }) => {
  const bundlePath = path.join(exportDirectory, `${platform}.hbc`);
  writeFileSync(bundlePath, Buffer.alloc(byteCount));
  writeFileSync(`${bundlePath}.map`, JSON.stringify({ sources }));
};

const runCheck = () =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/check-bundles.ts', exportDirectory], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });

beforeEach(() => {
  const fileMetadata = { android: { bundle: 'android.hbc' }, ios: { bundle: 'ios.hbc' } };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  writeBundle('android', {});
  writeBundle('ios', { sources: ['/index.ts', '/node_modules/expo-notifications/index.js'] });
});

afterAll(() => rmSync(exportDirectory, { recursive: true }));

it('passes valid bundles and prints their sizes', () => {
  expect(runCheck()).toMatchObject({
    status: 0,
    stdout: 'android: 1.00 MB, 1 modules\nios: 1.00 MB, 2 modules\n',
  });
});

it.each([
  ['ios', '/dev/fakes/siren.ts'],
  ['android', '/test/harness/phone.ts'],
  ['android', '/node_modules/expo-notifications/index.js'],
])('fails when the %s bundle contains %s', (platform, source) => {
  writeBundle(platform, { sources: ['/index.ts', source] });

  const { status, stderr } = runCheck();

  expect(status).toBe(1);
  expect(stderr).toContain(source);
});

it('fails for a bundle of 6 MB', () => {
  writeBundle('ios', { byteCount: 6_000_000 });

  expect(runCheck().status).toBe(1);
});

it('fails for source paths in an unknown format', () => {
  writeBundle('ios', { sources: ['index.ts', 'dev/fakes/siren.ts'] });

  expect(runCheck().status).toBe(1);
});
