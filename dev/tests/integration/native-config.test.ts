import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { runExpoCommand } from '../../support/expo-export.ts';

function introspectConfig(environment) {
  return runExpoCommand(
    'plotside-mobile',
    ['config', '--type', 'introspect', '--json'],
    environment,
  );
}

describe('the native configuration', () => {
  let infoPlist;
  let manifest;
  let androidPermissions;

  beforeAll(async () => {
    const { ios, android } = JSON.parse(await introspectConfig())._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
    androidPermissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove' && !$['android:maxSdkVersion'])
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  });

  it('asks for precise location, in the foreground only', () => {
    expect(androidPermissions).toContain('ACCESS_FINE_LOCATION');
    expect(androidPermissions.filter((name) => /BACKGROUND|FOREGROUND_SERVICE/.test(name))).toEqual(
      [],
    );
    expect(Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes).not.toContain('location');
  });

  it('declares what the receiver, the camera and dictation need', () => {
    expect(androidPermissions).toEqual(
      expect.arrayContaining(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'CAMERA', 'RECORD_AUDIO']),
    );
    for (const subject of [
      'LocationWhenInUse',
      'BluetoothAlways',
      'Camera',
      'Microphone',
      'SpeechRecognition',
    ]) {
      expect(infoPlist[`NS${subject}UsageDescription`]).toMatch(/^Plotside /);
    }
  });

  it('turns Android backup off and leaves cleartext traffic off', () => {
    const attributes = manifest.application[0].$;
    expect(attributes['android:allowBackup']).toBe('false');
    expect(attributes['android:usesCleartextTraffic']).not.toBe('true');
  });

  it('keeps the Android activity when a scanner connects, and never mirrors the keys', () => {
    const [application] = manifest.application;
    expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  it('uploads iOS symbols only for a release that has a Google services file', () => {
    const { dependencies } = JSON.parse(
      execFileSync(
        'npx',
        ['--no', '--', 'expo-modules-autolinking', 'react-native-config', '--json', '-p', 'ios'],
        { cwd: 'plotside-mobile' },
      ),
    );
    const [{ script }] =
      dependencies['@react-native-firebase/crashlytics'].platforms.ios.scriptPhases;
    const directory = mkdtempSync(path.join(tmpdir(), 'plotside-xcode-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const toolDirectory = `${directory}/SourcePackages/checkouts/firebase-ios-sdk/Crashlytics`;
    mkdirSync(toolDirectory, { recursive: true });
    writeFileSync(`${toolDirectory}/run`, '#!/bin/sh\ncat "$2"', { mode: 0o755 });
    const PROJECT_DIR = mkdirSync(`${directory}/ios`, { recursive: true });
    const BUILD_DIR = `${directory}/Build/Products`;
    const runPhase = (CONFIGURATION) =>
      execFileSync('sh', ['-ec', script], {
        env: { ...process.env, BUILD_DIR, CONFIGURATION, PROJECT_DIR },
        encoding: 'utf8',
      });

    expect(runPhase('Release')).toBe('');
    writeFileSync(`${directory}/GoogleService-Info.plist`, 'services');
    expect(runPhase('Debug')).toBe('');
    expect(runPhase('Release')).toBe('services');
  });

  it('takes an HTTP address for a development build only', async () => {
    const EXPO_PUBLIC_API_URL = 'http://localhost:3000';
    await expect(
      introspectConfig({ EXPO_PUBLIC_API_URL, NODE_ENV: 'development' }),
    ).resolves.toContain('Plotside');
    const release = runExpoCommand('plotside-mobile', ['export', '--platform', 'android'], {
      EXPO_PUBLIC_API_URL,
    });
    await expect(release).rejects.toThrow(
      'starting with https:// (value: "http://localhost:3000")',
    );
  });
});
