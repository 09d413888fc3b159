// Exports the iOS and Android bundles and generates the native projects, then checks what a
// release would contain. It needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_ANDROID_BUNDLE_BYTES = 8_000_000;
const UNSHIPPED_SOURCE_PATTERN = /(^|\/)(dev\/(app|api)|apps\/mobile\/src\/(.+\/)?testing)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const appDirectory = path.join(rootDirectory, 'apps/mobile');
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

function runExpo(projectDirectory, cliArguments) {
  execFileSync(process.execPath, [expoCliPath, ...cliArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
}

function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

function findUniqueMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

function checkBundles(outputDirectory) {
  // The Hermes compiler has no build for Linux on Arm.
  const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  const exportOptions = ['--source-maps', '--output-dir', outputDirectory];
  runExpo(appDirectory, ['export', ...exportOptions, ...(hasBytecode ? [] : ['--no-bytecode'])]);

  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readText(`${bundlePath}.map`));
    assert.ok(
      sources.some((source) => source.endsWith('apps/mobile/src/app-root.tsx')),
      `The ${platform} source map does not list apps/mobile/src/app-root.tsx.`,
    );
    const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
    assert.deepEqual(unshippedSources, []);

    const { size } = fs.statSync(bundlePath);
    console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB, no development code`);
    if (platform === 'android' && hasBytecode) {
      assert.ok(size < MAX_ANDROID_BUNDLE_BYTES, `The Android bundle has ${size} bytes.`);
    }
  }
}

/** Works on a copy, because `expo prebuild` would overwrite a developer's native projects. */
function generateNativeProjects(projectDirectory) {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(appDirectory, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const modulesLink = path.join(projectDirectory, 'node_modules');
  fs.symlinkSync(path.join(rootDirectory, 'node_modules'), modulesLink, 'junction');
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

function checkAndroidProject(androidDirectory) {
  const manifest = readText(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const permissionPattern =
    /<uses-permission(?![^>]*tools:node="remove")[^>]*"android\.permission\.(\w+)"/g;
  assert.deepEqual(findUniqueMatches(manifest, permissionPattern), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /android:configChanges="[^"]*\bnavigation\b/);
  assert.match(readText(androidDirectory, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=/m);
}

function checkIosProject(iosDirectory) {
  const infoPlist = readText(iosDirectory, 'Loungeway/Info.plist');
  const usageKeys = findUniqueMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);
  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  const spanishTexts = readText(iosDirectory, 'Loungeway/Supporting/es.lproj/InfoPlist.strings');
  assert.deepEqual(findUniqueMatches(spanishTexts, /(\w+UsageDescription)/g), usageKeys);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'loungeway-release-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  generateNativeProjects(projectDirectory);
  checkAndroidProject(path.join(projectDirectory, 'android'));
  checkIosProject(path.join(projectDirectory, 'ios'));
  console.log('Native projects: no background location, no microphone, no Android backup');
  checkBundles(path.join(appDirectory, 'dist'));
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true, force: true });
}
