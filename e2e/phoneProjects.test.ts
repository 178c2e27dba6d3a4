// What `expo prebuild` generates. It needs no platform SDK, and builds nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

const project = mkdtempSync(join(tmpdir(), 'mindful-prebuild-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8');

before(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env,
  });
});
after(() => rmSync(project, { recursive: true }));

test('the iOS app starts from a scene, and no longer from its app delegate', () => {
  assert.match(
    generated('ios/MindfulBudgeting/Info.plist'),
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const appDelegate = generated('ios/MindfulBudgeting/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(frame|startReactNative/);
});

test('the iOS app may check for alerts in the background, and asks for no remote push', () => {
  assert.match(
    generated('ios/MindfulBudgeting/Info.plist'),
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing</,
  );
  assert.doesNotMatch(generated('ios/MindfulBudgeting/MindfulBudgeting.entitlements'), /aps-environment/);
});

test('the Android app is left out of backups, and asks for no remote push', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /c2dm\.permission\.RECEIVE" tools:node="remove"/);
});
