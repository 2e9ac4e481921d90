import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path';
import { APP_GROUP_ID, URL_SCHEME } from '../../src/constants/app-identity';
import { DISCOVERY_TYPES } from '../../src/constants/discovery-types';
import {
  APPLICATION_ID,
  assertFileContains,
  assertIncludesAll,
  assertSameMembers,
  findNativeFiles,
  IOS_WIDGETS,
  listFiles,
  readJson,
  readPlist,
  type Checks,
} from './project-files';
import { readXcodeTarget } from './xcode-project';

const APP_INFO_PLIST = 'ios/Lanward/Info.plist';
const BUNDLE_IDS_BY_TARGET = {
  Lanward: APPLICATION_ID,
  LanwardWidgets: `${APPLICATION_ID}.widgets`,
};
const TARGET_NAMES = Object.keys(BUNDLE_IDS_BY_TARGET);

function readPlistArray<Item = string>(path: string, key: string): Item[] {
  const value = readPlist(path)[key];
  assert(Array.isArray(value), `${path} lacks ${key}`);
  return value;
}

function assertBuildSetting(targetName: string, key: string, expected: string) {
  assertSameMembers(
    `${key} of ${targetName}`,
    readXcodeTarget(targetName).getSettingValues(key),
    [expected],
  );
}

export const iosChecks: Checks = {
  'each iOS target compiles exactly its Swift files': () => {
    for (const name of TARGET_NAMES) {
      const swiftPaths = listFiles(`ios/${name}`).filter(path =>
        path.endsWith('.swift'),
      );
      assertSameMembers(
        `Sources of ${name}`,
        readXcodeTarget(name).sourcePaths,
        swiftPaths,
      );
    }
  },

  'each iOS target bundles exactly its resources and declared fonts': () => {
    for (const name of TARGET_NAMES) {
      const resourcePaths = listFiles(`ios/${name}`).flatMap(
        path =>
          path.match(/^.*\.(?:xcassets|xcstrings|xcprivacy|storyboard)/) ?? [],
      );
      const fontPaths = readPlistArray(
        `ios/${name}/Info.plist`,
        'UIAppFonts',
      ).map(fileName => `assets/fonts/${fileName}`);
      assertSameMembers(
        `Resources of ${name}`,
        readXcodeTarget(name).resourcePaths,
        [...resourcePaths, ...fontPaths],
      );
      assertBuildSetting(name, 'INFOPLIST_FILE', `${name}/Info.plist`);
    }
  },

  'the iOS app declares every font': () => {
    const fontNames = listFiles('assets/fonts')
      .filter(path => path.endsWith('.ttf'))
      .map(path => basename(path));
    assertSameMembers(
      'UIAppFonts',
      readPlistArray(APP_INFO_PLIST, 'UIAppFonts'),
      fontNames,
    );
  },

  'each iOS image set has its images': () => {
    for (const path of findNativeFiles(/set\/Contents\.json$/)) {
      const images: { filename: string }[] = readJson(path).images;
      const directory = dirname(path);
      assertIncludesAll(
        directory,
        listFiles(directory).map(file => basename(file)),
        images.map(image => image.filename),
      );
    }
  },

  'the iOS app builds and embeds the widget extension': () => {
    const { dependencyNames, embeddedNames } = readXcodeTarget('Lanward');
    assertIncludesAll('The dependency list', dependencyNames, [
      'LanwardWidgets',
    ]);
    assertIncludesAll('The embed phase', embeddedNames, [
      'LanwardWidgets.appex',
    ]);
    assert.deepEqual(readPlist(`${IOS_WIDGETS}/Info.plist`).NSExtension, {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  },

  'the iOS bundle ids match the application id': () => {
    for (const [name, bundleId] of Object.entries(BUNDLE_IDS_BY_TARGET)) {
      assertBuildSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER', bundleId);
    }
  },

  'the iOS version matches package.json': () => {
    for (const name of TARGET_NAMES) {
      assertBuildSetting(
        name,
        'MARKETING_VERSION',
        readJson('package.json').version,
      );
    }
  },

  'iOS starts the component that app.json names': () => {
    assertFileContains(
      'ios/Lanward/ReactNativeHost.swift',
      `withModuleName: "${readJson('app.json').name}"`,
    );
  },

  'both iOS targets are entitled to APP_GROUP_ID': () => {
    for (const name of TARGET_NAMES) {
      const path = `${name}/${name}.entitlements`;
      assertBuildSetting(name, 'CODE_SIGN_ENTITLEMENTS', path);
      assertSameMembers(
        path,
        readPlistArray(`ios/${path}`, 'com.apple.security.application-groups'),
        [APP_GROUP_ID],
      );
    }
  },

  'iOS registers URL_SCHEME': () => {
    const urlTypes = readPlistArray<{ CFBundleURLSchemes: string[] }>(
      APP_INFO_PLIST,
      'CFBundleURLTypes',
    );
    assertSameMembers(
      'CFBundleURLSchemes',
      urlTypes.flatMap(type => type.CFBundleURLSchemes),
      [URL_SCHEME],
    );
  },

  'NSBonjourServices equals DISCOVERY_TYPES': () => {
    assertSameMembers(
      'NSBonjourServices',
      readPlistArray(APP_INFO_PLIST, 'NSBonjourServices'),
      DISCOVERY_TYPES,
    );
  },

  'each iOS usage description is in English and Spanish': () => {
    const { strings } = readJson('ios/Lanward/InfoPlist.xcstrings');
    for (const [key, text] of Object.entries(readPlist(APP_INFO_PLIST))) {
      if (key.endsWith('UsageDescription')) {
        const localizations = strings[key]?.localizations;
        assert(
          localizations?.en?.stringUnit.value === text,
          `InfoPlist.xcstrings differs from Info.plist in ${key}`,
        );
        assert(
          localizations.es?.stringUnit.value,
          `InfoPlist.xcstrings lacks Spanish for ${key}`,
        );
      }
    }
  },

  'the privacy manifest declares no collected data or tracking': () => {
    const manifest = readPlist('ios/Lanward/PrivacyInfo.xcprivacy');
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    assert(
      manifest.NSPrivacyTracking === false,
      'NSPrivacyTracking must be false',
    );
  },
};
