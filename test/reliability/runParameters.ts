const DEFAULT_SEED = 20270104;

/** Leaves time for a raised run count, and for shrinking a counterexample. */
export const PROPERTY_TIMEOUT_MS = 3_600_000;

function readIntegerVariable(name: string, defaultValue: number): number {
  const text = process.env[name];
  if (!text) {
    return defaultValue;
  }
  if (!/^-?\d+$/.test(text)) {
    throw new Error(`${name} is "${text}"; expected an integer`);
  }
  return Number(text);
}

/** Returns fast-check parameters. The environment variables RELIABILITY_RUNS and RELIABILITY_SEED override them. */
export function getRunParameters(defaultRunCount: number) {
  return {
    numRuns: readIntegerVariable('RELIABILITY_RUNS', defaultRunCount),
    seed: readIntegerVariable('RELIABILITY_SEED', DEFAULT_SEED),
    includeErrorInReport: true,
  };
}
