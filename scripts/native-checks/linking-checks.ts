import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import {
  assertFileContains,
  assertIncludesAll,
  findCaptures,
  listFiles,
  NATIVE_PACKAGE,
  PACKAGE_IOS,
  PACKAGE_KOTLIN,
  readJson,
  readText,
  type Checks,
} from './project-files';

function runReactNative(...args: string[]): string {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name =>
    name.endsWith('.podspec'),
  );
}

/** Runs React Native's codegen on our package, and returns the generated file `fileName`. */
function generateSpec(platform: 'android' | 'ios', fileName: string): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'lanward-codegen-'));
  try {
    runReactNative(
      'codegen',
      '--path',
      NATIVE_PACKAGE,
      '--source',
      'library',
      '--platform',
      platform,
      '--outputPath',
      outputDirectory,
    );
    const specPath = readdirSync(outputDirectory, {
      recursive: true,
      encoding: 'utf8',
    }).find(path => basename(path) === fileName);
    assert(specPath, `Codegen did not write ${fileName}`);
    return readText(join(outputDirectory, specPath));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findObjectiveCSignatures(source: string): string[] {
  return findCaptures(source, /^(- \([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Converts `double getSize(boolean isExact)` to `getSize(isExact: Boolean): Double`. */
function convertJavaSignature(signature: string): string {
  const [returnType] = findCaptures(signature, /^(\w+) /g);
  const declaration = signature
    .slice(returnType.length + 1)
    .replace(
      /(\w+) (\w+)/g,
      (_match, type, name) => `${name}: ${capitalizeWord(type)}`,
    );
  return returnType === 'void'
    ? declaration
    : `${declaration}: ${capitalizeWord(returnType)}`;
}

/** Returns the context and added lines of a diff hunk. */
function getPatchedText(hunk: string): string {
  return hunk
    .split('\n')
    .filter(line => /^[ +]/.test(line))
    .map(line => line.slice(1))
    .join('\n');
}

function assertPatchApplied(patchPath: string) {
  for (const fileDiff of readText(patchPath)
    .split(/^diff --git /m)
    .slice(1)) {
    const [header = '', ...hunks] = fileDiff.split(/^@@[^\n]*\n/m);
    const [path] = findCaptures(header, /^\+\+\+ b\/(\S+)/gm);
    const source = readText(path);
    assert(
      hunks.every(hunk => source.includes(getPatchedText(hunk))),
      `${patchPath} is not applied to ${path}; run npm ci`,
    );
  }
}

export const linkingChecks: Checks = {
  'every native dependency is autolinked on both platforms': () => {
    const { dependencies } = JSON.parse(runReactNative('config'));
    const nativeNames = Object.keys(
      readJson('package.json').dependencies,
    ).filter(name => name !== 'react-native' && hasNativeCode(name));
    for (const platform of ['android', 'ios']) {
      const linkedNames = Object.keys(dependencies).filter(
        name => dependencies[name].platforms[platform],
      );
      assertIncludesAll(`Autolinking for ${platform}`, linkedNames, [
        'lanward-native',
        ...nativeNames,
      ]);
    }
  },

  'Kotlin implements the generated module spec': () => {
    const spec = generateSpec('android', 'NativeLanwardSpec.java');
    const path = `${PACKAGE_KOTLIN}/LanwardNativeModule.kt`;
    assertIncludesAll(
      path,
      findCaptures(readText(path), /override fun (\w+\(.*?\)(?:: \w+)?)/g),
      findCaptures(spec, /public abstract (.*\));/g).map(convertJavaSignature),
    );
  },

  'Objective-C implements the generated module spec': () => {
    const spec = generateSpec('ios', 'LanwardNativeSpec.h');
    const [protocol] = findCaptures(
      spec,
      /@protocol NativeLanwardSpec ([^]*?)@end/g,
    );
    const path = `${PACKAGE_IOS}/LanwardNativeModule.mm`;
    assertIncludesAll(
      path,
      findObjectiveCSignatures(readText(path)),
      findObjectiveCSignatures(protocol),
    );
  },

  'the codegen configuration names existing classes': () => {
    const { android, ios } = readJson(
      `${NATIVE_PACKAGE}/package.json`,
    ).codegenConfig;
    assertFileContains(
      `${PACKAGE_KOTLIN}/LanwardNativeModule.kt`,
      `package ${android.javaPackageName}\n`,
    );

    const [handlerName] = ios.modulesConformingToProtocol.RCTURLRequestHandler;
    const classesByModule = {
      ...ios.modulesProvider,
      [handlerName]: handlerName,
    };
    for (const [moduleName, className] of Object.entries(classesByModule)) {
      const path = `${PACKAGE_IOS}/${className}.mm`;
      assertFileContains(path, `@implementation ${className}`);
      assertFileContains(path, `RCT_EXPORT_MODULE(${moduleName})`);
    }
  },

  'the patches are applied': () => {
    listFiles('patches').forEach(assertPatchApplied);
  },
};
