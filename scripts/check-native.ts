import { androidChecks } from './native-checks/android-checks';
import { iosChecks } from './native-checks/ios-checks';
import { linkingChecks } from './native-checks/linking-checks';
import { syntaxChecks } from './native-checks/syntax-checks';
import { trustChecks } from './native-checks/trust-checks';
import { widgetChecks } from './native-checks/widget-checks';

const CHECKS = {
  ...syntaxChecks,
  ...linkingChecks,
  ...trustChecks,
  ...iosChecks,
  ...androidChecks,
  ...widgetChecks,
};

/** Checks syntax and wiring in the working directory. It compiles nothing. */
async function runChecks() {
  for (const [requirement, check] of Object.entries(CHECKS)) {
    try {
      await check();
      console.log(`PASS ${requirement}`);
    } catch (error) {
      const message = error instanceof Error ? error.message : error;
      console.log(`FAIL ${requirement}: ${message}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
