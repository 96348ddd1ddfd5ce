// Does all that a release build does and that needs no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const LIMIT_BYTES = 6_000_000;
const NOT_FOR_PHONES =
  /^(dev|test|bench|server)\/|^(src|core)\/.*\.test\.|^node_modules\/react-(dom|native-web)\//;
const HERMES_FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`;

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8', maxBuffer: Infinity });
const reactNative = (...args: string[]) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);
const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const megabytes = (path: string) =>
  `${(statSync(path).size / 1e6).toFixed(2)} MB`;

const nativeLibraries = Object.keys(
  readJson('package.json').dependencies,
).filter(name => existsSync(`node_modules/${name}/android/build.gradle`));

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(reactNative('config'));
  assert(project.android.packageName && project.ios.xcodeProject);
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
  assert.equal(
    dependencies['@react-native-firebase/crashlytics'].platforms.ios
      .scriptPhases.length > 0,
    existsSync('ios/GoogleService-Info.plist'),
    'Crashlytics must upload symbols with a Firebase file, and only then',
  );
  console.log(
    `Autolinking: ${nativeLibraries.length} libraries on both platforms`,
  );
}

function checkCodegen(folder: string) {
  const specs = nativeLibraries
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode);
  for (const platform of PLATFORMS) {
    const output = join(folder, platform);
    reactNative('codegen', `--platform=${platform}`, `--outputPath=${output}`);
    const files = readdirSync(output, { recursive: true }).join();
    for (const { name } of specs) {
      assert(files.includes(name), `Codegen wrote no ${name} for ${platform}`);
    }
  }
  console.log(`Codegen: ${specs.length} specs on both platforms`);
}

function checkBundle(folder: string, platform: string) {
  const bundle = join(folder, `${platform}.bundle`);
  const bytecode = `${bundle}.hbc`;
  reactNative(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As Gradle and Xcode do: Hermes minifies.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(folder, platform)}`,
    ...process.argv.slice(2),
  );
  run(
    HERMES,
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  );

  const modules: string[] = readJson(`${bundle}.map`).sources.map(
    (path: string) => relative('.', path),
  );
  console.log(
    `${platform}: ${modules.length} modules, ${megabytes(bytecode)} of bytecode`,
  );
  assert(modules.includes('src/native/device.ts'));
  assert.deepEqual(
    modules.filter(path => NOT_FOR_PHONES.test(path)),
    [],
  );
  assert(statSync(bytecode).size <= LIMIT_BYTES, 'The bundle is over 6 MB');
}

const scratch = mkdtempSync(join(tmpdir(), 'lerem-bundles-'));
try {
  checkAutolinking();
  checkCodegen(scratch);
  PLATFORMS.forEach(platform => checkBundle(scratch, platform));
} finally {
  rmSync(scratch, { recursive: true });
}
