import { existsSync } from 'node:fs';

import createAppConfig from '../app.config';
import { version } from '../package.json';

beforeEach(() => {
  delete process.env.APP_VARIANT;
});

it.each(['INTERNET', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'blocks the Android %s permission by default',
  (permission) => {
    expect(createAppConfig().android?.blockedPermissions).toContain(`android.permission.${permission}`);
  },
);

it('allows INTERNET in a development build', () => {
  process.env.APP_VARIANT = 'development';

  expect(createAppConfig().android?.blockedPermissions).not.toContain('android.permission.INTERNET');
});

it('disables Android cloud backup', () => {
  expect(createAppConfig().android?.allowBackup).toBe(false);
});

it('registers no URL scheme', () => {
  const { scheme, ios } = createAppConfig();

  expect(scheme).toBeUndefined();
  expect(ios?.infoPlist?.CFBundleURLTypes).toEqual([]);
});

it('has no App Transport Security exception by default', () => {
  expect(createAppConfig().ios?.infoPlist?.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it('omits the Face ID usage description', () => {
  expect(createAppConfig().plugins).toContainEqual(['expo-secure-store', { faceIDPermission: false }]);
});

it('has the version in package.json', () => {
  expect(createAppConfig().version).toBe(version);
});

it('references only assets that exist', () => {
  const assetPaths = JSON.stringify(createAppConfig()).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths?.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});
