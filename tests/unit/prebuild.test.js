// What `expo prebuild` really writes, in a copy of the project. It needs no SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT = path.join(__dirname, '..', '..');
const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'resizer-prebuild-'));
const read = (file) => fs.readFileSync(path.resolve(copy, file), 'utf8');
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST = 'ios/OfflineImageResizer/Info.plist';

beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets'])
        fs.cpSync(path.join(PROJECT, name), path.join(copy, name), { recursive: true });
    fs.symlinkSync(path.join(PROJECT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: copy,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
    });
});
afterAll(() => fs.rmSync(copy, { recursive: true }));

const permissionsIn = (manifest) =>
    (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
        name: tag.match(/\.(\w+)"/)[1],
        isRemoved: tag.includes('"remove"'),
    }));

test("Android ends up with only the network and the old storage permissions, counting the libraries' own", () => {
    const libraries = Object.keys(require('../../package.json').dependencies)
        .map((name) => path.join(PROJECT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
        .filter((file) => fs.existsSync(file));
    const all = [MANIFEST, ...libraries].flatMap((file) => permissionsIn(read(file)));
    const removed = all.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const merged = new Set(all.map(({ name }) => name).filter((name) => !removed.includes(name)));
    expect([...merged].sort()).toEqual([
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});

test('Android backup is off, and Android 10 and plain http work', () => {
    for (const setting of [
        'allowBackup="false"',
        'requestLegacyExternalStorage="true"',
        'usesCleartextTraffic="true"',
    ]) {
        expect(read(MANIFEST)).toContain(`android:${setting}`);
    }
});

test('Android stays light, margins included, when the system is dark', () => {
    const values = (name) => read(`android/app/src/main/res/values/${name}.xml`);
    expect(values('strings')).toMatch(/name="expo_system_ui_user_interface_style"[^>]*>light</);
    expect(values('styles')).toContain('name="android:windowBackground">@color/activityBackground<');
    expect(values('colors')).toMatch(/name="activityBackground">#FFFFFF</i);
});

test('iOS adopts the scene life cycle, without which the iOS 27 SDK does not launch it', () => {
    expect(read(PLIST)).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
    expect(read('ios/OfflineImageResizer/AppDelegate.swift')).not.toContain('startReactNative');
});

// The picker library links the camera API, and App Store Connect wants a purpose for whatever is linked.
test('iOS gives a purpose for Photos and the camera and no other, and shows Documents in Files', () => {
    const plist = read(PLIST);
    const purposes = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g)].map((match) =>
        match.slice(1),
    );
    expect(Object.fromEntries(purposes)).toEqual({
        NSCameraUsageDescription: expect.stringContaining('never uses the camera'),
        NSPhotoLibraryAddUsageDescription: 'Adds your resized images to Photos.',
        NSPhotoLibraryUsageDescription: expect.stringContaining('pick photos to resize'),
    });
    for (const key of [
        'UIFileSharingEnabled',
        'LSSupportsOpeningDocumentsInPlace',
        'NSAllowsArbitraryLoads',
        'PHPhotoLibraryPreventAutomaticLimitedAccessAlert',
    ]) {
        expect(plist).toMatch(new RegExp(`<key>${key}</key>\\s*<true/>`));
    }
});
