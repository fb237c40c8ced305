import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import xcode from 'xcode';

import { ALARM_CHANNEL_ID } from '../../src/platform/native/notifications/identifiers';
import { WIDGET_NAMES } from '../../src/platform/native/widgets/widget-names';
import { describePlatform } from './native/support/platform';

const ANDROID_MAIN = 'android/app/src/main';

function readText(path: string) {
  return readFileSync(path, 'utf8');
}

function listMatches(path: string, pattern: RegExp) {
  return [...readText(path).matchAll(pattern)].map((match) => match[1]).sort();
}

function listXcodeObjects(isa: string): Record<string, string>[] {
  const section = xcode.project('ios/Turnout.xcodeproj/project.pbxproj').parseSync().hash.project.objects[isa];
  return Object.values<Record<string, string>>(section).filter((object) => typeof object === 'object');
}

describePlatform('android', () => {
  test('the native alarm channel has the id that alarms are sent to', () => {
    expect(readText(`${ANDROID_MAIN}/java/app/turnout/AlarmChannel.kt`)).toContain(`= "${ALARM_CHANNEL_ID}"`);
  });

  test.each(Object.values(WIDGET_NAMES))('%s has a provider class and a receiver', (widgetName) => {
    expect(readText(`${ANDROID_MAIN}/java/app/turnout/widgets/${widgetName}.kt`)).toContain(`class ${widgetName} `);
    expect(readText(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(`android:name=".widgets.${widgetName}"`);
  });

  test.each(['raw/alarm.wav', 'drawable/ic_notification.xml'])('the notification resource %s exists', (path) => {
    expect(existsSync(`${ANDROID_MAIN}/res/${path}`)).toBe(true);
  });

  test('the patched calendar library lists the events of a hidden calendar', () => {
    const sourceDirectory = 'node_modules/react-native-calendar-events/android/src/main/java/com/calendarevents';

    expect(listMatches(`${sourceDirectory}/RNCalendarEvents.java`, /(Instances\.(?:VISIBLE|query))/g)).toEqual([]);
  });

  test('every translatable string has a Portuguese text', () => {
    const pattern = /<string name="(\w+)">/g;

    expect(listMatches(`${ANDROID_MAIN}/res/values-pt/strings.xml`, pattern)).toEqual(
      listMatches(`${ANDROID_MAIN}/res/values/strings.xml`, pattern),
    );
  });
});

describePlatform('ios', () => {
  test('every file of the Xcode project exists', () => {
    const paths = listXcodeObjects('PBXFileReference')
      .filter(({ sourceTree, path }) => sourceTree === '"<group>"' && !path.includes('Target Support Files'))
      .map(({ path }) => `ios/${path.replaceAll('"', '')}`);

    expect(paths.filter((path) => !existsSync(path))).toEqual([]);
  });

  test.each(['Turnout', 'TurnoutWidgets', 'Shared'])('every source file in ios/%s is compiled', (directory) => {
    const sourceNames = readdirSync(`ios/${directory}`).filter((name) => /\.(swift|m)$/.test(name));

    expect(listXcodeObjects('PBXBuildFile').map((file) => file.fileRef_comment)).toEqual(
      expect.arrayContaining(sourceNames),
    );
  });

  test.each(['Turnout', 'TurnoutWidgets'])('%s is entitled to the App Group of the widget timeline', (target) => {
    const [appGroupId] = listMatches('ios/Shared/WidgetTimeline.swift', /appGroupId = "(.+)"/g);

    expect(readText(`ios/${target}/${target}.entitlements`)).toContain(`<string>${appGroupId}</string>`);
  });

  test('the widget extension decodes the fields that TypeScript declares', () => {
    const typeDeclarations = readText('src/platform/widget-updater.ts').split('export type WidgetUpdater')[0];
    const fieldNames = [...typeDeclarations.matchAll(/(\w+): \w+(?:;| })/g)].map((match) => match[1]).sort();

    expect(listMatches('ios/Shared/WidgetTimeline.swift', /^ {2}let (\w+):/gm)).toEqual(fieldNames);
  });

  test('the native modules that TypeScript calls are exported', () => {
    expect(listMatches('ios/Turnout/NativeModules.m', /RCT_EXTERN_\w+\((\w+)/g)).toEqual(
      listMatches('src/platform/native/ios-modules.ts', /(Turnout\w+(?=:)|(?<={ )\w+(?=\())/g),
    );
  });

  test.each(['en', 'pt-PT'])('every permission has a text in %s', (language) => {
    expect(listMatches(`ios/Turnout/${language}.lproj/InfoPlist.strings`, /^"(\w+)"/gm)).toEqual(
      listMatches('ios/Turnout/Info.plist', /<key>(\w+UsageDescription)</g),
    );
  });

  test('the alarm sound is shorter than the limit of 30 seconds', () => {
    const wav = readFileSync('ios/Turnout/alarm.wav');
    const bytesPerSecond = wav.readUInt32LE(28);

    expect(wav.length / bytesPerSecond).toBeLessThan(30);
  });
});

describe('a release bundle', () => {
  // In a separate process, because Jest would inline the variable into babel.config.js itself.
  function compileForRelease(apiUrl: string) {
    const script = `require('@babel/core').transformFileSync('src/platform/native/api-url.ts').code`;
    const env = { NODE_ENV: 'production', TURNOUT_API_URL: apiUrl };
    return spawnSync(process.execPath, ['--print', script], { env, encoding: 'utf8' });
  }

  test.each(['', 'http://example.com', 'https://'])('fails with the API address "%s"', (apiUrl) => {
    expect(compileForRelease(apiUrl).stderr).toContain(`an https:// address, but it is "${apiUrl}"`);
  });

  test('contains its HTTPS API address', () => {
    expect(compileForRelease('https://example.com').stdout).toContain('"https://example.com"');
  });
});
