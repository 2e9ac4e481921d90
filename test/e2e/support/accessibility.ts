import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/**
 * Describes each serious or critical violation that axe finds on `page`.
 * `skipFrames` leaves out the terminal's page, and saves opening a second page for each call.
 */
export async function listSeriousViolations(
  page: Page,
  { skipFrames = false } = {},
): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode(skipFrames)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(
    await listSeriousViolations(page),
    'serious accessibility violations',
  ).toEqual([]);
}
