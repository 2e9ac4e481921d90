export { expect } from '@playwright/test';
export { expectAccessible, listSeriousViolations } from './accessibility';
export { test } from './fixtures';
