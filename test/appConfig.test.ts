import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, AndroidManifest, InfoPlist } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '..');
const DEFAULT_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: undefined,
  EXPO_PUBLIC_SENTRY_DSN: undefined,
};

interface NativeConfig {
  android: {
    manifest: AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
  ios: { infoPlist: InfoPlist };
}

/** Evaluates app.config.ts and runs every config plugin, without writing native files. */
function introspectConfig(environment: Partial<NodeJS.ProcessEnv> = {}): ExpoConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

let config: ExpoConfig;

beforeAll(() => {
  config = introspectConfig();
});

describe('the native configuration', () => {
  let android: NativeConfig['android'];
  let ios: NativeConfig['ios'];

  beforeAll(() => {
    ({ android, ios } = config._internal?.modResults as NativeConfig);
  });

  it('requests only the network and vibration on Android', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissionNames).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  it('declares no permission prompt on iOS, Face ID included', () => {
    const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(promptKeys).toEqual([]);
  });

  it("uses the app's own Android backup rules", () => {
    expect(android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('includes AsyncStorage in iOS backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('raises the size limit of the Android database', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('allows plain HTTP on iOS only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("gives Android's date picker one accent color, because its dialog is always light", () => {
    const accentColor = expect.objectContaining({ $: { name: 'datePicker_colorAccent' } });

    expect(android.colors.resources.color).toContainEqual(accentColor);
    expect(android.colorsNight.resources.color).not.toContainEqual(accentColor);
  });
});

it('refers to icon and splash images that exist', () => {
  const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g) ?? [];
  expect(imagePaths).toHaveLength(5);
  expect(imagePaths.filter((image) => !existsSync(path.join(PROJECT_ROOT, image)))).toEqual([]);
});

describe('the Sentry plugin', () => {
  const SENTRY_PLUGIN = '@sentry/react-native/expo';

  it('is present with a DSN', () => {
    const { plugins } = introspectConfig({
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
    });

    expect(plugins).toContain(SENTRY_PLUGIN);
  });

  it('is absent without a DSN', () => {
    expect(config.plugins).not.toContain(SENTRY_PLUGIN);
  });
});

describe('a release build', () => {
  function introspectRelease(apiUrl: string | undefined): ExpoConfig {
    return introspectConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
  }

  it.each([undefined, 'http://sync.example.com'])('refuses EXPO_PUBLIC_API_URL=%p', (apiUrl) => {
    expect(() => introspectRelease(apiUrl)).toThrow('must be an https:// URL');
  });

  it('accepts an HTTPS EXPO_PUBLIC_API_URL', () => {
    expect(() => introspectRelease('https://sync.example.com')).not.toThrow();
  });
});
