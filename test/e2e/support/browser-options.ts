import type { BrowserContextOptions } from '@playwright/test';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 375, height: 812 },
  locale: 'en-GB',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;
