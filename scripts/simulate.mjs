// The outbox simulation at full length; the test suite runs a short one.
import { runTool } from './lib/run.mjs';

runTool('vitest', ['run', 'mobile/lib/simulation.test.ts'], {
  env: { SIMULATION_RUNS: process.env.SIMULATION_RUNS ?? '100000' },
});
