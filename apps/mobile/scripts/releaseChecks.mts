// Checks the output of "npm run build" and the native projects that Expo generates.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const MAX_BUNDLE_BYTES = 7_000_000;

function readFirstMatch(pattern: string): string {
  const [path] = globSync(pattern);
  assert.ok(path, `no file matches ${pattern}`);
  return readFileSync(path, 'utf8');
}

function generateNativeConfiguration() {
  // The directory is inside the workspace so that config plugins resolve.
  const projectDirectory = mkdtempSync('dist/prebuild-');
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      cpSync(name, join(projectDirectory, name), { recursive: true });
    execFileSync('npx', ['expo', 'prebuild', projectDirectory, '--no-install']);
    const readProjectFile = (pattern: string) => readFirstMatch(join(projectDirectory, pattern));
    return {
      infoPlist: readProjectFile('ios/Tidelle/Info.plist'),
      entitlements: readProjectFile('ios/Tidelle/*.entitlements'),
      podProperties: readProjectFile('ios/Podfile.properties.json'),
      manifest: readProjectFile('android/app/src/main/AndroidManifest.xml'),
      gradleProperties: readProjectFile('android/gradle.properties'),
    };
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

for (const platform of ['ios', 'android']) {
  const bundlePattern = `dist/_expo/static/js/${platform}/*.hbc`;

  await test(`the ${platform} bundle has no development module`, () => {
    const { sources } = JSON.parse(readFirstMatch(`${bundlePattern}.map`)) as { sources: string[] };
    const projectSources = sources.filter((source) => !source.includes('node_modules'));

    assert.ok(projectSources.some((source) => source.endsWith('src/App.tsx')));
    assert.deepEqual(
      projectSources.filter((source) => /\/(dev|test)\//.test(source)),
      [],
    );
  });

  await test(`the ${platform} bundle is within its size limit`, (context) => {
    const [byteCount = Infinity] = globSync(bundlePattern).map((path) => statSync(path).size);

    context.diagnostic(`${byteCount} bytes`);
    assert.ok(byteCount <= MAX_BUNDLE_BYTES, `byteCount ${byteCount} exceeds ${MAX_BUNDLE_BYTES}`);
  });
}

await test('the server binary has no development package', () => {
  const binary = readFileSync('../backend/dist/server');

  assert.ok(binary.includes('tidelle/backend/internal/account'));
  assert.ok(!binary.includes('tidelle/backend/dev'));
});

const { infoPlist, entitlements, podProperties, manifest, gradleProperties } =
  generateNativeConfiguration();

await test('background audio is enabled', () => {
  assert.match(infoPlist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);
  assert.match(manifest, /foregroundServiceType="mediaPlayback"/);
});

await test('the microphone is not requested', () => {
  assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription/);
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
});

await test('remote notifications are not requested', () => {
  assert.doesNotMatch(entitlements, /aps-environment/);
});

await test('SQLCipher is enabled', () => {
  assert.match(podProperties, /"expo.sqlite.useSQLCipher": "true"/);
  assert.match(gradleProperties, /expo.sqlite.useSQLCipher=true/);
});

await test('Android backup is disabled', () => {
  assert.match(manifest, /allowBackup="false"/);
});
