import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { GUARDS } from './guards';
import { formatCounts, formatSchedule, formatVerdict } from './report';
import type { ScheduleResult } from './run-schedule';
import { runSimulation } from './run-simulation';

const SCHEDULES_PER_PROGRESS_LINE = 250;

const countSchema = v.pipe(
  v.string(),
  v.digits(),
  v.transform(Number),
  v.minValue(1),
);

const optionsSchema = v.object({
  schedules: v.optional(countSchema, '10000'),
  'first-seed': v.optional(countSchema),
  seed: v.optional(countSchema),
  without: v.optional(v.picklist(GUARDS.map(guard => guard.name))),
});

function printProgress(result: ScheduleResult, finishedCount: number) {
  if (result.violation) {
    console.log(formatVerdict(result));
  }
  if (finishedCount % SCHEDULES_PER_PROGRESS_LINE === 0) {
    console.log(`${finishedCount} schedules finished`);
  }
}

async function main() {
  const { values } = parseArgs({
    options: {
      schedules: { type: 'string' },
      'first-seed': { type: 'string' },
      seed: { type: 'string' },
      without: { type: 'string' },
    },
  });
  const options = v.parse(optionsSchema, values);
  const isReplay = options.seed !== undefined;
  const startedAtMs = performance.now();
  const results = await runSimulation({
    firstSeed: options.seed ?? options['first-seed'],
    scheduleCount: isReplay ? 1 : options.schedules,
    includesTrace: isReplay,
    onResult: printProgress,
    removedGuard: GUARDS.find(guard => guard.name === options.without),
  });
  const seconds = Math.round((performance.now() - startedAtMs) / 1000);
  const failures = results.filter(result => result.violation);
  const [tracedResult] = isReplay ? results : failures;

  if (tracedResult) {
    const guardOption = options.without ? ` --without ${options.without}` : '';
    console.log(formatSchedule(tracedResult) + guardOption);
  }
  if (!isReplay) {
    console.log(formatCounts(results));
    console.log(
      `${results.length} schedules in ${seconds} s, ${failures.length} with a violation`,
    );
  }
  process.exitCode = failures.length > 0 ? 1 : 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
