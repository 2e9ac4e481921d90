import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectLicences, type Licence } from './collect-licences';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/generated/licences.ts');

/** The data is inside a function, so that nothing is allocated until the screen calls it. */
function formatLicenceModule(licences: Licence[]): string {
  // Most licences differ only in their copyright line, so each paragraph is stored once.
  const paragraphs = [
    ...new Set(licences.flatMap(licence => licence.paragraphs)),
  ];
  const rows = licences.map(licence => ({
    ...licence,
    paragraphs: licence.paragraphs.map(text => paragraphs.indexOf(text)),
  }));
  return `// Generated from the installed production dependencies by \`npm run generate\`.
export function listLicences() {
  const paragraphs = ${JSON.stringify(paragraphs)};
  const rows = ${JSON.stringify(rows)};
  return rows.map(row => ({ ...row, paragraphs: row.paragraphs.map(index => paragraphs[index]) }));
}
`;
}

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  formatLicenceModule(collectLicences(PROJECT_DIRECTORY)),
);
