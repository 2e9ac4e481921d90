import { expect, listSeriousViolations, test } from '../support';
import { listLayoutProblems } from './layout-problems';
import { SCREEN_SECTIONS } from './sections';
import { STATE_SECTIONS } from './state-sections';
import { createTour } from './tour';

const SECTIONS = [...SCREEN_SECTIONS, ...STATE_SECTIONS];

const VARIANTS = [
  { width: 320, height: 568, theme: 'dark', language: 'es', fontScale: 1 },
  { width: 390, height: 844, theme: 'light', language: 'en', fontScale: 2 },
  { width: 768, height: 1024, theme: 'light', language: 'es', fontScale: 1 },
  { width: 844, height: 390, theme: 'dark', language: 'en', fontScale: 1 },
] as const;

for (const { width, height, theme, language, fontScale } of VARIANTS) {
  test.describe(`${width} x ${height}, ${theme}, ${language}, text x ${fontScale}`, () => {
    test.use({ viewport: { width, height }, isMobile: true });
    test.slow();

    for (const { name, options, run, hasLongNames = false } of SECTIONS) {
      test(`every ${name} stop is accessible and fits`, async ({
        page,
        openApp,
      }, testInfo) => {
        async function inspectStop(stopName: string) {
          await page.screenshot({
            path: `${testInfo.project.outputDir}/tour/${width}/${stopName}.png`,
          });
          const problems = [
            ...(await page.evaluate(listLayoutProblems, hasLongNames)),
            ...(await listSeriousViolations(page, { skipFrames: true })),
          ];
          expect.soft(problems, stopName).toEqual([]);
        }

        await page.addInitScript(scale => {
          window.previewFontScale = scale;
        }, fontScale);
        const app = await openApp({
          ...options,
          settings: { ...options.settings, theme, language },
        });
        await run(createTour(page, app, language, inspectStop));
      });
    }
  });
}
