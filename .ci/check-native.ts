// Checks as much of the phone builds as is possible without the Android SDK and Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type PhonePlatform = 'android' | 'ios';

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];
const PROJECT_DIRECTORY = join(__dirname, '..');
const DEVELOPMENT_SOURCE_PATTERN = /^\/?dev\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface PackageJson {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function resolvePackagePath(...segments: string[]): string {
  return join(PROJECT_DIRECTORY, 'node_modules', ...segments);
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Returns the command's standard output. A failure throws with its standard error. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function runPackageScript(scriptPath: string, ...scriptArguments: string[]): string {
  return runCommand(process.execPath, [resolvePackagePath(scriptPath), ...scriptArguments]);
}

/** Returns the app's direct dependencies that have native code. */
function listNativePackages(): string[] {
  const { dependencies } = readJson<PackageJson>(join(PROJECT_DIRECTORY, 'package.json'));
  return Object.keys(dependencies).filter((name) =>
    existsSync(resolvePackagePath(name, 'android')),
  );
}

/** Runs the two autolinking commands that Gradle and CocoaPods run. */
function checkAutolinking(platform: PhonePlatform): string {
  const runAutolinking = (command: string) =>
    JSON.parse(runPackageScript('expo/bin/autolinking', command, '--json', '--platform', platform));
  const expoModules: { packageName: string }[] = runAutolinking('resolve').modules;
  const linkedPackages = new Set([
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...expoModules.map(({ packageName }) => packageName),
  ]);

  const unlinkedPackages = listNativePackages().filter((name) => !linkedPackages.has(name));
  assert.deepEqual(unlinkedPackages, [], `Packages are not autolinked on ${platform}.`);
  return `${linkedPackages.size} packages`;
}

function checkCodegen(platform: PhonePlatform, outputDirectory: string): string {
  const codegenDirectory = join(outputDirectory, `codegen-${platform}`);
  runPackageScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', PROJECT_DIRECTORY],
    ...['--targetPlatform', platform],
    ...['--outputPath', codegenDirectory],
  );

  const generatedPaths = readdirSync(codegenDirectory, { recursive: true }).map(String);
  const expectedSpecs = listNativePackages().flatMap((name) => {
    const { codegenConfig } = readJson<PackageJson>(resolvePackagePath(name, 'package.json'));
    return codegenConfig?.name && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
  const missingSpecs = expectedSpecs.filter(
    (spec) => !generatedPaths.some((path) => path.includes(spec)),
  );
  assert.deepEqual(missingSpecs, [], `Codegen produced no output for specs on ${platform}.`);
  return `${expectedSpecs.length} specs`;
}

function checkReleaseBundle(platform: PhonePlatform, outputDirectory: string): string {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  runPackageScript(
    'expo/bin/cli',
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  );

  const sources = readJson<{ sources: string[] }>(`${bundlePath}.map`).sources.map((source) =>
    source.replace(PROJECT_DIRECTORY, ''),
  );
  assert.ok(sources.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx.');
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code.`);

  const hermescPath = HERMESC_PATHS[process.platform];
  assert.ok(hermescPath, `hermes-compiler has no binary for ${process.platform}.`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(resolvePackagePath('hermes-compiler/hermesc', hermescPath), [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', bytecodePath],
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${megabytes} MB of Hermes bytecode`;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'shelfround-native-'));
try {
  for (const platform of PLATFORMS) {
    console.log(`${platform} autolinking: ${checkAutolinking(platform)}`);
    console.log(`${platform} codegen: ${checkCodegen(platform, outputDirectory)}`);
    console.log(`${platform} release bundle: ${checkReleaseBundle(platform, outputDirectory)}`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
