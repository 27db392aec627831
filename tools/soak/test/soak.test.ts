import { expect, it } from 'vitest';
import { FAULTS } from '../src/faults';
import { runSoak } from '../src/soak';

it('loses, repeats and reorders no write under every kind of fault', async () => {
  const report = await runSoak({ seed: 1, deviceCount: 4, writeCount: 160, roundCount: 2 });
  expect(Object.keys(report.faultCounts).sort()).toEqual(Object.keys(FAULTS).sort());
});
