import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleTerminalPage } from './bundle-terminal-page';

const OUTPUT_PATH = path.join(__dirname, '../src/generated/terminal-page.ts');

async function writeTerminalPageModule(): Promise<void> {
  const html = await bundleTerminalPage();
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(
    OUTPUT_PATH,
    '// Generated from src/terminal by `npm run generate`.\n' +
      `export const TERMINAL_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
}

void writeTerminalPageModule();
