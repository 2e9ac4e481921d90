import { createHash } from 'node:crypto';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';

/** The web views of the oldest systems that React Native supports: iOS 15.1 and Android 7. */
const BROWSER_TARGETS = ['safari15', 'chrome90'];

function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    // xterm.js writes style elements at run time.
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Bundles src/terminal into one self-contained HTML document. */
export async function bundleTerminalPage(
  plugins: Plugin[] = [],
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../src/terminal/main.ts')],
    bundle: true,
    minify: true,
    target: BROWSER_TARGETS,
    outdir: 'terminal-page',
    write: false,
    plugins,
  });
  const getOutput = (extension: string) =>
    outputFiles.find(file => file.path.endsWith(extension))!.text;
  const script = getOutput('.js');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${getOutput('.css')}</style>
</head>
<body><main></main><script>${script}</script></body>
</html>`;
}
