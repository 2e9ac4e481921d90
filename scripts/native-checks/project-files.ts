import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parsePlist } from 'plist';

/** Each key states a requirement, and its function throws if the requirement is not met. */
export type Checks = Record<string, () => void | Promise<void>>;

export const APPLICATION_ID = 'app.lanward';

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_SOURCES = `${ANDROID_MAIN}/java/app/lanward`;
export const IOS_WIDGETS = 'ios/LanwardWidgets';
export const NATIVE_PACKAGE = 'modules/lanward-native';
export const PACKAGE_IOS = `${NATIVE_PACKAGE}/ios`;
export const PACKAGE_KOTLIN = `${NATIVE_PACKAGE}/android/src/main/java/app/lanward/nativemodule`;

const GENERATED_NAME = /^(\..*|build|DerivedData|Pods|xcuserdata)$/;

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !GENERATED_NAME.test(entry.name))
    .flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(path) : [path];
    });
}

/** Throws if nothing matches, so that a moved file cannot disable a check. */
export function findNativeFiles(pathPattern: RegExp): string[] {
  const paths = ['android', 'ios', NATIVE_PACKAGE]
    .flatMap(listFiles)
    .filter(path => pathPattern.test(path));
  assert(paths.length > 0, `No file matches ${pathPattern}`);
  return paths;
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Adds `path` to the message of a parser's error. */
export function parseFile<Result>(
  path: string,
  parse: (text: string) => Result,
): Result {
  try {
    return parse(readText(path));
  } catch (error) {
    throw new Error(`${path}: ${error}`);
  }
}

export function readJson(path: string) {
  return parseFile(path, JSON.parse);
}

export function readPlist(path: string) {
  return parseFile(path, parsePlist) as Record<string, unknown>;
}

export function readXmlElements(path: string, tagName: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parseFile(path, text =>
    parser.parseFromString(text, 'text/xml'),
  );
  return Array.from(document.getElementsByTagName(tagName));
}

/** Returns the first capture group of each match, and throws if there is no match. */
export function findCaptures(
  text: string,
  pattern: RegExp,
): [string, ...string[]] {
  const [first, ...rest] = Array.from(
    text.matchAll(pattern),
    match => match[1] ?? '',
  );
  assert(first !== undefined, `No text matches ${pattern}`);
  return [first, ...rest];
}

export function assertFileContains(path: string, expectedText: string) {
  assert(
    readText(path).includes(expectedText),
    `${path} lacks ${expectedText}`,
  );
}

export function assertIncludesAll(
  subject: string,
  actual: readonly unknown[],
  expected: readonly unknown[],
) {
  const missing = [...new Set(expected)].filter(
    value => !actual.includes(value),
  );
  assert(missing.length === 0, `${subject} lacks ${missing.join(', ')}`);
}

export function assertSameMembers(
  subject: string,
  actual: readonly unknown[],
  expected: readonly unknown[],
) {
  assertIncludesAll(subject, actual, expected);
  const extra = actual.filter(value => !expected.includes(value));
  assert(extra.length === 0, `${subject} has unexpected ${extra.join(', ')}`);
}
