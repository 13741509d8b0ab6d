import { beforeAll, describe, expect, it } from 'vitest';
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
