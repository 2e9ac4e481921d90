import { existsSync } from 'node:fs';
import { basename, dirname, extname, posix } from 'node:path';
import { URL_SCHEME } from '../../src/constants/app-identity';
import {
  ANDROID_MAIN,
  ANDROID_SOURCES,
  APPLICATION_ID,
  assertFileContains,
  assertIncludesAll,
  assertSameMembers,
  findCaptures,
  listFiles,
  readJson,
  readText,
  readXmlElements,
  type Checks,
} from './project-files';

const APP_GRADLE = 'android/app/build.gradle';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const RESOURCES = `${ANDROID_MAIN}/res`;

function readAttributes(
  path: string,
  tagName: string,
  attribute = 'android:name',
) {
  return readXmlElements(path, tagName).map(element =>
    element.getAttribute(attribute),
  );
}

function readConcatenated(directory: string, extension: string): string {
  return listFiles(directory)
    .filter(path => path.endsWith(extension))
    .map(readText)
    .join('\n');
}

/** Returns the concrete classes with a matching superclass, named as in the manifest. */
function findSubclasses(superclassPattern: RegExp): string[] {
  return listFiles(ANDROID_SOURCES).flatMap(path => {
    const source = readText(path);
    const [packageName] = findCaptures(source, /^package (\S+)/gm);
    return Array.from(source.matchAll(/^class (\w+) : (\w+)/gm))
      .filter(([, , superclass = '']) => superclassPattern.test(superclass))
      .map(([, name]) => `${packageName}.${name}`.replace(APPLICATION_ID, ''));
  });
}

/** Returns `type/name` for each resource, with the name as the R class spells it. */
function listResourceNames(): string[] {
  return listFiles(RESOURCES).flatMap(path => {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') {
      return `${type}/${basename(path, extname(path))}`;
    }
    return readXmlElements(path, '*').map(element =>
      `${element.tagName}/${element.getAttribute('name')}`.replaceAll('.', '_'),
    );
  });
}

function listResourceReferences(): string[] {
  // Resources that start with abc_ belong to AppCompat.
  const fromXml = findCaptures(
    readConcatenated(ANDROID_MAIN, '.xml'),
    /@(\w+\/(?!abc_)[\w.]+)/g,
  );
  const fromKotlin = findCaptures(
    readConcatenated(ANDROID_SOURCES, '.kt'),
    /\bR\.(\w+\.\w+)/g,
  );
  const notificationIcons = findCaptures(
    readConcatenated('src/services/native', '.ts'),
    /'(ic_\w+)'/g,
  );
  return [
    ...fromXml.map(name => name.replaceAll('.', '_')),
    ...fromKotlin.map(name => name.replace('.', '/')),
    ...notificationIcons.map(name => `drawable/${name}`),
  ];
}

function listLibraryPermissions() {
  return Object.keys(readJson('package.json').dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => readAttributes(path, 'uses-permission'));
}

export const androidChecks: Checks = {
  'the Android package matches the application id': () => {
    assertFileContains(APP_GRADLE, `namespace "${APPLICATION_ID}"`);
    assertFileContains(APP_GRADLE, `applicationId "${APPLICATION_ID}"`);
  },

  'the Android version matches package.json': () => {
    assertFileContains(
      APP_GRADLE,
      `versionName "${readJson('package.json').version}"`,
    );
  },

  'Android starts the component that app.json names': () => {
    assertFileContains(
      `${ANDROID_SOURCES}/MainActivity.kt`,
      `getMainComponentName(): String = "${readJson('app.json').name}"`,
    );
  },

  'Android bundles the fonts directory': () => {
    const [assetsDirectory] = findCaptures(
      readText(APP_GRADLE),
      /assets\.srcDir "(.+)"/g,
    );
    assertSameMembers(
      'assets.srcDir',
      [posix.join('android/app', assetsDirectory, 'fonts')],
      ['assets/fonts'],
    );
  },

  'Android registers URL_SCHEME': () => {
    assertSameMembers(
      MANIFEST,
      readAttributes(MANIFEST, 'data', 'android:scheme'),
      [URL_SCHEME],
    );
  },

  'the manifest declares exactly the Kotlin components': () => {
    const declaredNames = ['application', 'activity', 'receiver'].flatMap(
      tagName => readAttributes(MANIFEST, tagName),
    );
    assertSameMembers(
      MANIFEST,
      declaredNames,
      findSubclasses(/(Application|Activity|Receiver)$/),
    );
  },

  'each widget receiver has the update action and a provider': () => {
    const receivers = readXmlElements(MANIFEST, 'receiver');
    for (const className of findSubclasses(/WidgetReceiver$/)) {
      const childNames = receivers
        .filter(receiver => receiver.getAttribute('android:name') === className)
        .flatMap(receiver => Array.from(receiver.getElementsByTagName('*')))
        .map(child => child.getAttribute('android:name'));
      assertIncludesAll(className, childNames, [
        'android.appwidget.action.APPWIDGET_UPDATE',
        'android.appwidget.provider',
      ]);
    }
  },

  'every referenced Android resource exists': () => {
    assertIncludesAll(RESOURCES, listResourceNames(), listResourceReferences());
  },

  'each Android string is in English and Spanish': () => {
    const translatableNames = readXmlElements(
      `${RESOURCES}/values/strings.xml`,
      'string',
    )
      .filter(element => element.getAttribute('translatable') !== 'false')
      .map(element => element.getAttribute('name'));
    const spanishPath = `${RESOURCES}/values-es/strings.xml`;
    assertSameMembers(
      spanishPath,
      readAttributes(spanishPath, 'string', 'name'),
      translatableNames,
    );
  },

  "the manifest keeps or removes each permission in a library's source": () => {
    assertIncludesAll(
      MANIFEST,
      readAttributes(MANIFEST, 'uses-permission'),
      listLibraryPermissions(),
    );
  },

  'Android allows no backups, and cleartext only in debug builds': () => {
    assertFileContains(MANIFEST, 'android:allowBackup="false"');
    assertFileContains(MANIFEST, 'android:dataExtractionRules=');
    assertFileContains(
      MANIFEST,
      'android:usesCleartextTraffic="${usesCleartextTraffic}"',
    );
  },
};
