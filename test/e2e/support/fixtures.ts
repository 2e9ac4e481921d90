import { test as baseTest, expect } from '@playwright/test';
import { getUrlHost, isLoopbackHost } from '../../support/routing';
import {
  launchPreview,
  type Preview,
  type PreviewOptions,
} from './launch-preview';

interface Fixtures {
  openApp(options?: PreviewOptions): Promise<Preview>;
  /** Uncaught page errors and blocked requests. The test fails unless it ends empty. */
  pageProblems: string[];
}

function isExternalUrl(url: URL): boolean {
  return url.hostname !== '' && !isLoopbackHost(getUrlHost(url.href));
}

export const test = baseTest.extend<Fixtures>({
  pageProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('weberror', event =>
        problems.push(event.error().stack || event.error().message),
      );
      await context.route(isExternalUrl, route => {
        problems.push(
          `Request to a non-loopback address: ${route.request().url()}`,
        );
        return route.abort();
      });
      context.on('page', page =>
        page.on('websocket', socket => {
          if (isExternalUrl(new URL(socket.url()))) {
            problems.push(
              `WebSocket to a non-loopback address: ${socket.url()}`,
            );
          }
        }),
      );
      await provide(problems);
      expect(problems, 'page errors and non-loopback requests').toEqual([]);
    },
    { auto: true },
  ],

  async openApp({ page }, provide) {
    const previews: Preview[] = [];
    await provide(async options => {
      const preview = await launchPreview(page, options);
      previews.push(preview);
      return preview;
    });
    await Promise.all(previews.map(preview => preview.stop()));
  },
});
