import path from 'node:path';
import createViteConfig from '../../../dev/vite.config';

export const BUILD_DIRECTORY = path.resolve(
  __dirname,
  '../../../.cache/preview',
);

/** Makes the production build that `launchPreview` serves. Call it once per run. */
export default async function buildPreview(): Promise<void> {
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(createViteConfig({ command: 'build', mode: 'production' }), {
      configFile: false,
      build: { outDir: BUILD_DIRECTORY },
    }),
  );
}
