import { startGoServer } from '../helpers/goServer';
import { listViolations } from './oracle';
import { createRandom } from './random';
import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? (process.env.SEED ? 1 : 5));
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const BUILD_TIMEOUT = 600_000;

let goServer;
let trace;

beforeAll(async () => {
  goServer = await startGoServer();
}, BUILD_TIMEOUT);

afterAll(() => goServer?.stop());

beforeEach(() => {
  trace = [];
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  if (process.env.TRACE) process.stdout.write(`${trace.join('\n')}\n`);
});

function expectNothingLost({ devices, records, writes, reappearedIds }) {
  expect(listViolations(writes, records)).toEqual([]);
  expect(reappearedIds).toEqual([]);
  for (const device of devices) {
    const { errors } = device.services.crashReporter;
    expect(errors.filter(({ message }) => !message.includes('disk is full'))).toEqual([]);
    expect(device.listQueuedEdits()).toEqual([]);
    expect(device.listRecords()).toEqual(records);
  }
}

test.each(SEEDS)('three devices converge and lose nothing with seed %i', async (seed) => {
  expect.hasAssertions();
  // The jitter of the app's retries.
  jest.spyOn(Math, 'random').mockImplementation(createRandom(`jitter ${seed}`).drawFraction);

  const random = createRandom(seed);
  await runSimulation({ goServer, random, trace, onRoundEnd: expectNothingLost });
});
