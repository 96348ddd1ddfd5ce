import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { NOTIFICATION_ICON } from '../../src/native/notification-look';
import { FONTS } from '../../src/themes/typography';

const MAIN = 'android/app/src/main';
const read = (path: string) => readFileSync(path, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const readXml = (path: string) => parser.parse(read(path), true);

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const { application } = manifest;
const gradle = read('android/app/build.gradle');

test('asks for what the adapters need, and no more', () => {
  const asked = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ]);
});

test("marks the library's own service as a location service", () => {
  const library = readXml(
    'node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml',
  ).manifest;
  expect(application.service).toEqual({
    name: library.package + library.application.service.name,
    exported: 'false',
    foregroundServiceType: 'location',
  });
});

test('can mirror its layout and see a PDF viewer', () => {
  expect(application.supportsRtl).toBe('true');
  expect(manifest.queries.intent).toEqual({
    action: { name: 'android.intent.action.VIEW' },
    data: { mimeType: 'application/pdf' },
  });
});

test('stays out of backups and transfers', () => {
  const rules = readXml(
    `${MAIN}/res/${application.dataExtractionRules.slice(1)}.xml`,
  )['data-extraction-rules'];
  expect(application.allowBackup).toBe('false');
  for (const copy of ['cloud-backup', 'device-transfer']) {
    expect(rules[copy].exclude).toContainEqual({ domain: 'file', path: '.' });
  }
});

test('leaves cleartext to React Native, which allows it only in debug', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test("takes the Maps key from the phone's settings, never the server's", () => {
  expect(application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${googleMapsKey}',
  });
  expect(gradle).toContain('manifestPlaceholders["googleMapsKey"]');
  expect(gradle).toMatch(/defaultEnvFile = .*\.env\.phone.*\n.*dotenv\.gradle/);
  expect(
    read('node_modules/react-native-config/android/dotenv.gradle'),
  ).toMatch('project.defaultEnvFile');
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'has every icon at %s',
  density => {
    const icons = [
      `drawable-${density}/${NOTIFICATION_ICON}`,
      `drawable-${density}/bootsplash_logo`,
      `mipmap-${density}/ic_launcher`,
      `mipmap-${density}/ic_launcher_foreground`,
    ];
    expect(
      icons.filter(icon => !existsSync(`${MAIN}/res/${icon}.png`)),
    ).toEqual([]);
  },
);

test('ships a file for each font that the theme names', () => {
  const [, folder] = /assets\.srcDir\("(.+)"\)/.exec(gradle);
  const missing = Object.values(FONTS)
    .flatMap(Object.values)
    .filter(font => !existsSync(`android/app/${folder}/fonts/${font}.ttf`));
  expect(missing).toEqual([]);
});

test('starts the component that the entry registers', () => {
  expect(read(`${MAIN}/java/app/lerem/MainActivity.kt`)).toContain(
    `String = "${JSON.parse(read('app.json')).name}"`,
  );
});
