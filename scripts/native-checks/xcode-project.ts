import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { parseFile } from './project-files';

export const XCODE_PROJECT = 'ios/Lanward.xcodeproj/project.pbxproj';

/** The fields of project objects that the checks read. References are object ids. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

export function readXcodeObjects() {
  return parseFile(XCODE_PROJECT, parse).objects as unknown as Record<
    string,
    XcodeObject
  >;
}

export function readXcodeTarget(targetName: string) {
  const objects = readXcodeObjects();
  const project = Object.values(objects).find(
    object => object.isa === 'PBXProject',
  );
  const target = Object.values(objects).find(
    object => object.isa === 'PBXNativeTarget' && object.name === targetName,
  );
  assert(project && target, `The Xcode project lacks the target ${targetName}`);

  function getObject(id = ''): XcodeObject {
    const object = objects[id];
    assert(object, `The Xcode project lacks the object ${id}`);
    return object;
  }

  function getObjects(ids: string[] = []): XcodeObject[] {
    return ids.map(getObject);
  }

  function resolvePath(id = ''): string {
    const parentId = Object.keys(objects).find(key =>
      getObject(key).children?.includes(id),
    );
    return posix.join(
      parentId ? resolvePath(parentId) : 'ios',
      getObject(id).path ?? '',
    );
  }

  function getConfigurations(owner: XcodeObject): XcodeObject[] {
    return getObjects(
      getObject(owner.buildConfigurationList).buildConfigurations,
    );
  }

  const phases = getObjects(target.buildPhases);
  function getPhasePaths(isa: string): string[] {
    return phases
      .filter(phase => phase.isa === isa)
      .flatMap(phase => getObjects(phase.files))
      .map(buildFile => resolvePath(buildFile.fileRef));
  }

  const projectConfigurations = getConfigurations(project);
  const settingsByConfiguration = getConfigurations(target).map(
    ({ name, buildSettings }) => ({
      ...projectConfigurations.find(inherited => inherited.name === name)
        ?.buildSettings,
      ...buildSettings,
    }),
  );

  return {
    sourcePaths: getPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: getPhasePaths('PBXResourcesBuildPhase'),
    embeddedNames: getPhasePaths('PBXCopyFilesBuildPhase').map(path =>
      posix.basename(path),
    ),
    dependencyNames: getObjects(target.dependencies).map(
      dependency => getObject(dependency.target).name,
    ),
    /** Returns the setting's value in each build configuration. */
    getSettingValues: (key: string) =>
      settingsByConfiguration.map(settings => settings[key]),
  };
}
