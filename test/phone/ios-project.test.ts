import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from 'plist';
import { describe, expect, onTestFinished, test } from 'vitest';
import xcode from 'xcode';
import { FONTS } from '../../src/themes/typography';

const read = (path: string) => readFileSync(path, 'utf8');
const readPlist = (path: string) => plist.parse(read(`ios/${path}`));
const info = readPlist('Lerem/Info.plist');

const project = xcode
  .project('ios/Lerem.xcodeproj/project.pbxproj')
  .parseSync();
const objects = (kind: string) =>
  Object.values(project.hash.project.objects[kind]).filter(
    object => object.isa,
  );
const builtIn = (phase: string) =>
  objects(`PBX${phase}BuildPhase`)[0].files.map(
    file => project.pbxBuildFileSection()[file.value].fileRef_comment,
  );
const release = objects('XCBuildConfiguration').find(
  ({ name, buildSettings }) =>
    name === 'Release' && buildSettings.INFOPLIST_FILE,
).buildSettings;

test('every file that the project names exists', () => {
  const missing = objects('PBXFileReference')
    .filter(file => file.sourceTree === '"<group>"')
    .map(file => file.path.replaceAll('"', ''))
    .filter(path => !path.includes('Pods-') && !existsSync(`ios/${path}`));
  expect(missing).toEqual([]);
});

test('bundles the fonts, splash, translations and privacy manifest', () => {
  const fonts = Object.values(FONTS).flatMap(Object.values);
  expect(info.UIAppFonts).toEqual(fonts.map(font => `${font}.ttf`));
  expect(builtIn('Resources')).toEqual(
    expect.arrayContaining([
      ...info.UIAppFonts,
      `${info.UILaunchStoryboardName}.storyboard`,
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test("has a scene, which starts the entry's component", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const source = `${scene.UISceneDelegateClassName.split('.').pop()}.swift`;
  expect(builtIn('Sources')).toContain(source);
  expect(read(`ios/Lerem/${source}`)).toContain(
    `withModuleName: "${JSON.parse(read('app.json')).name}"`,
  );
});

test.each(['en', 'ar', 'ckb'])('explains every permission in %s', language => {
  const english = {
    ...Object.fromEntries(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ),
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };
  const purposes = Object.keys(english);
  const strings = read(`ios/Lerem/${language}.lproj/InfoPlist.strings`);
  const texts = [...strings.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];

  expect(purposes).toEqual(
    expect.arrayContaining([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'Punch',
    ]),
  );
  expect(info.CFBundleLocalizations).toContain(language);
  expect(texts.map(([, key]) => key).sort()).toEqual(purposes);
  for (const [, key, text] of texts) {
    expect(text === english[key]).toBe(language === 'en');
  }
});

test('tracks in the background, and refuses cleartext on the internet', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(
    read(
      'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm',
    ),
  ).toContain('pausesLocationUpdatesAutomatically = NO');
});

test("a release has the package's version and claims the passkey domain", () => {
  expect(release.MARKETING_VERSION).toBe(
    JSON.parse(read('package.json')).version,
  );
  expect(readPlist(release.CODE_SIGN_ENTITLEMENTS)).toEqual({
    'com.apple.developer.associated-domains': [
      'webcredentials:$(PASSKEY_DOMAIN)',
    ],
  });
});

test('the privacy manifest declares location and photos, and no tracking', () => {
  const privacy = readPlist('Lerem/PrivacyInfo.xcprivacy');
  const kinds = privacy.NSPrivacyCollectedDataTypes.map(
    kind => kind.NSPrivacyCollectedDataType,
  );
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(kinds).toContain('NSPrivacyCollectedDataTypePreciseLocation');
  expect(kinds).toContain('NSPrivacyCollectedDataTypePhotosorVideos');
});

test("the server's .env can never be built into the app", () => {
  expect(read('ios/Podfile')).toContain("settings['ENVFILE'] = '.env.phone'");
  expect(
    read(
      'node_modules/react-native-config/ios/ReactNativeConfig/ReadDotEnv.rb',
    ),
  ).not.toContain("'.env'");
});

describe('the settings build phase', () => {
  function build(files: Record<string, string>, settings: object) {
    const root = mkdtempSync(join(tmpdir(), 'lerem ios '));
    onTestFinished(() => rmSync(root, { recursive: true }));
    const app = join(root, 'Lerem.app');
    [app, join(root, 'ios')].forEach(folder => mkdirSync(folder));
    cpSync('.env.phone.example', join(root, '.env.phone.example'));
    for (const [path, text] of Object.entries(files)) {
      writeFileSync(join(root, path), text);
    }
    const { status, stderr } = spawnSync('/bin/sh', ['ios/apply-settings.sh'], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        SRCROOT: join(root, 'ios'),
        TARGET_BUILD_DIR: root,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Lerem.app',
        ...settings,
      },
    });
    return status === 0
      ? Object.fromEntries(
          readdirSync(app).map(name => [name, read(join(app, name))]),
        )
      : stderr;
  }

  const RELEASE = { CONFIGURATION: 'Release', PASSKEY_DOMAIN: 'lerem.example' };

  test('a fresh checkout builds with no Maps key and no Firebase file', () => {
    expect(build({}, { CONFIGURATION: 'Debug' })).toEqual({
      'GoogleMapsKey.txt': '',
    });
  });

  test('supplying them bundles both', () => {
    const files = {
      '.env.phone':
        'API_URL=https://lerem.example/\r\nGOOGLE_MAPS_IOS_KEY = "key"\r\n',
      'ios/GoogleService-Info.plist': 'firebase',
    };
    expect(build(files, RELEASE)).toEqual({
      'GoogleMapsKey.txt': 'key',
      'GoogleService-Info.plist': 'firebase',
    });
  });

  test("a release stops without https, or with another server's passkey domain", () => {
    expect(build({}, RELEASE)).toMatch('https API_URL');
    expect(
      build({ '.env.phone': 'API_URL=https://other.example' }, RELEASE),
    ).toMatch('PASSKEY_DOMAIN = other.example');
  });
});
