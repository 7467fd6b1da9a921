// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { relative } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const FORBIDDEN_SOURCE =
  /^(dev|e2e|__tests__)\/|^server\/(?!domain\/src\/)|(^|\/)node_modules\/(react-native-web|react-dom)\//;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function runCommand(command, args) {
  return execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

const runReactNative = (...args) =>
  runCommand('npx', ['react-native', ...args]);

function listNativeLibraries() {
  return Object.keys(readJson('package.json').dependencies).filter(
    name =>
      name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
}

function checkAutolinking(libraries) {
  const { dependencies } = JSON.parse(runReactNative('config'));
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      assert.ok(
        dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
}

function checkCodegen(libraries, platform) {
  const directory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative('codegen', '--platform', platform, '--outputPath', directory);
  const generatedPaths = readdirSync(directory, { recursive: true });
  for (const name of libraries) {
    const specName = readJson(`node_modules/${name}/package.json`).codegenConfig
      ?.name;
    assert.ok(
      !specName || generatedPaths.some(path => path.includes(specName)),
      `Codegen wrote no ${platform} file for ${name}`,
    );
  }
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle.js`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const sources = readJson(`${bundlePath}.map`).sources.map(path =>
    relative('.', path),
  );
  assert.ok(
    sources.includes('App.js'),
    `${bundlePath}.map does not list App.js`,
  );
  assert.deepEqual(
    sources.filter(path => FORBIDDEN_SOURCE.test(path)),
    [],
    `The ${platform} bundle contains development or server code`,
  );
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const nativeLibraries = listNativeLibraries();
checkAutolinking(nativeLibraries);
console.log(`Autolinking: ${nativeLibraries.length} libraries`);
for (const platform of PLATFORMS) {
  checkCodegen(nativeLibraries, platform);
  checkBundle(platform);
  console.log(`${platform}: codegen, bundle contents and Hermes bytecode`);
}
