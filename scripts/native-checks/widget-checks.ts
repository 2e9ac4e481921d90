import assert from 'node:assert/strict';
import {
  APP_GROUP_ID,
  WIDGET_FILE_NAME,
} from '../../src/constants/app-identity';
import {
  ANDROID_SOURCES,
  assertFileContains,
  assertIncludesAll,
  assertSameMembers,
  findCaptures,
  IOS_WIDGETS,
  listFiles,
  PACKAGE_IOS,
  readText,
  type Checks,
} from './project-files';

const WIDGET_TYPES = 'src/types/widget-file.ts';
const SWIFT_READER = `${IOS_WIDGETS}/WidgetFile.swift`;
const KOTLIN_READER = `${ANDROID_SOURCES}/widgets/WidgetFile.kt`;
const WIDGET_CENTER = `${PACKAGE_IOS}/LanwardWidgetCenter.swift`;

// Only iOS configures a place per widget.
const IOS_ONLY_FIELDS = ['missingPlace', 'places'];

/** Returns the text of the top-level declaration that starts with `prefix`. */
function findDeclaration(source: string, prefix: string): string {
  const pattern = new RegExp(
    `^((?:\\w+ )?${prefix}\\b.*\\n(?: .*\\n|\\n)*)`,
    'gm',
  );
  return findCaptures(source, pattern)[0];
}

function listTypeFields(typeName: string): string[] {
  return findCaptures(
    findDeclaration(readText(WIDGET_TYPES), `interface ${typeName}`),
    /^ {2}(\w+)\??:/gm,
  );
}

function readSwiftViews(): string {
  return listFiles(IOS_WIDGETS)
    .filter(path => /Views?\.swift$/.test(path))
    .map(readText)
    .join('\n');
}

function assertDrawsEveryField(subject: string, viewSource: string) {
  const cardFields = listTypeFields('WidgetCard').filter(
    field => field !== 'staleAtMs',
  );
  assertIncludesAll(
    subject,
    findCaptures(viewSource, /\b((?:card|figure)\.\w+)/g),
    [
      ...cardFields.map(field => `card.${field}`),
      ...listTypeFields('WidgetFigure').map(field => `figure.${field}`),
    ],
  );
}

export const widgetChecks: Checks = {
  'the Swift reader has the fields of the TypeScript types': () => {
    for (const typeName of findCaptures(
      readText(WIDGET_TYPES),
      /^export interface (\w+)/gm,
    )) {
      const struct = findDeclaration(
        readText(SWIFT_READER),
        `struct ${typeName}`,
      );
      assertSameMembers(
        `Swift's ${typeName}`,
        findCaptures(struct, /^ {2}var (\w+):/gm),
        listTypeFields(typeName),
      );
    }
  },

  'the Kotlin reader has the fields of the TypeScript types': () => {
    for (const suffix of ['File', 'Card', 'Figure']) {
      const parser = findDeclaration(
        readText(KOTLIN_READER),
        `fun parse${suffix}`,
      );
      assertSameMembers(
        `Kotlin's parse${suffix}`,
        findCaptures(parser, /json\.\w+\("(\w+)"\)/g),
        listTypeFields(`Widget${suffix}`).filter(
          field => !IOS_ONLY_FIELDS.includes(field),
        ),
      );
    }
  },

  'both readers have the tones of the Health type': () => {
    const health = findDeclaration(
      readText('src/types/records.ts'),
      'type Health',
    );
    const tones = findCaptures(health, /'(\w+)'/g);
    assertSameMembers(
      SWIFT_READER,
      findCaptures(readText(SWIFT_READER), /^ {2}case (\w+)$/gm),
      tones,
    );
    assertSameMembers(
      KOTLIN_READER,
      findCaptures(readText(KOTLIN_READER), /^ {2}([A-Z]+),$/gm),
      tones.map(tone => tone.toUpperCase()),
    );
  },

  'both readers accept the version of the TypeScript type': () => {
    const [version] = findCaptures(readText(WIDGET_TYPES), /version: (\d+);/g);
    assertFileContains(SWIFT_READER, `supportedVersion = ${version}\n`);
    assertFileContains(KOTLIN_READER, `SUPPORTED_VERSION = ${version}\n`);
  },

  'native code uses WIDGET_FILE_NAME': () => {
    for (const path of [SWIFT_READER, KOTLIN_READER, WIDGET_CENTER]) {
      assertFileContains(path, `= "${WIDGET_FILE_NAME}"`);
    }
  },

  'Swift code uses APP_GROUP_ID': () => {
    for (const path of [SWIFT_READER, WIDGET_CENTER]) {
      assertFileContains(path, `appGroupId = "${APP_GROUP_ID}"`);
    }
  },

  'each iOS widget family has a view': () => {
    const views = readSwiftViews();
    const families = findCaptures(
      findDeclaration(views, 'let cardFamilies'),
      /\.(\w+)/g,
    );
    for (const family of families) {
      const viewName = new RegExp(
        `case \\.${family}: (\\w+)\\(card: card\\b`,
      ).exec(views)?.[1];
      assert(viewName, `No view receives the card for ${family}`);
      // SummaryColumn draws the headline for the Home Screen families.
      assert(
        /Text\(card\.headline\)|SummaryColumn\(card: card/.test(
          findDeclaration(views, `struct ${viewName}`),
        ),
        `${viewName} does not draw the headline, so it cannot show staleness`,
      );
    }
  },

  'the Swift views draw every field of a card': () => {
    assertDrawsEveryField(IOS_WIDGETS, readSwiftViews());
  },

  'the Kotlin view draws every field of a card': () => {
    const path = `${ANDROID_SOURCES}/widgets/CardView.kt`;
    assertDrawsEveryField(path, readText(path));
  },

  'iOS marks titles and details as privacy-sensitive': () => {
    const textViews = findCaptures(
      readSwiftViews(),
      /(Text\(card\.(?:title|details).*(?:\n +\..*)*)/g,
    );
    for (const textView of textViews) {
      assert(
        textView.includes('.privacySensitive()'),
        `privacySensitive() is missing from ${textView}`,
      );
    }
  },
};
