import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface Licence {
  name: string;
  version: string;
  /** Empty when the package declares none. */
  spdxId: string;
  /** Empty when the package has no licence file. */
  paragraphs: string[];
}

interface LockfilePackage {
  name?: string;
  version: string;
  license?: string;
  dev?: boolean;
  link?: boolean;
}

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice|ofl)\b/i;
const HORIZONTAL_RULE_PATTERN = /^[-=*_]{4,}\r?$/gm;
const PACKAGE_PATH_PREFIX = /^.*node_modules\//;

/** Joins hard-wrapped lines, which a phone would wrap a second time. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(HORIZONTAL_RULE_PATTERN, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
}

function readLicenceText(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .flatMap(({ name }) =>
      splitParagraphs(readFileSync(path.join(directory, name), 'utf8')),
    );
}

/** The fonts, then each installed production dependency by name, transitive ones included. */
export function collectLicences(projectDirectory: string): Licence[] {
  const { packages }: { packages: Record<string, LockfilePackage> } =
    JSON.parse(
      readFileSync(path.join(projectDirectory, 'package-lock.json'), 'utf8'),
    );
  const licenceById = new Map<string, Licence>();
  for (const [packagePath, entry] of Object.entries(packages)) {
    const directory = path.join(projectDirectory, packagePath);
    const isDependency = PACKAGE_PATH_PREFIX.test(packagePath) && !entry.link;
    if (isDependency && !entry.dev && existsSync(directory)) {
      const name = entry.name ?? packagePath.replace(PACKAGE_PATH_PREFIX, '');
      licenceById.set(`${name}@${entry.version}`, {
        name,
        version: entry.version,
        spdxId: entry.license ?? '',
        paragraphs: readLicenceText(directory),
      });
    }
  }
  return [
    {
      name: 'Noto Sans, Noto Sans Mono',
      version: '',
      spdxId: 'OFL-1.1',
      paragraphs: readLicenceText(path.join(projectDirectory, 'assets/fonts')),
    },
    ...[...licenceById.values()].sort((left, right) =>
      left.name.localeCompare(right.name, 'en'),
    ),
  ];
}
