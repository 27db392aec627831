import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runSoak } from './soak';

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`--${name} must be a positive integer, not "${text}"`);
  return Number(text);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1, 1_000_000)) },
      devices: { type: 'string', default: '20' },
      writes: { type: 'string', default: '10000' },
      rounds: { type: 'string', default: '10' },
    },
  });
  console.log(`Seed ${values.seed}`);
  const report = await runSoak({
    seed: parsePositiveInteger('seed', values.seed),
    deviceCount: parsePositiveInteger('devices', values.devices),
    writeCount: parsePositiveInteger('writes', values.writes),
    roundCount: parsePositiveInteger('rounds', values.rounds),
    onProgress: console.log,
  });
  console.log('Passed', report);
}

// The app's cache timers would keep the process alive for minutes.
main().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
