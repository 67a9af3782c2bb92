import fc from 'fast-check';

/** Checks a property on the same generated inputs in every run. */
export const holds = (property, numRuns = 200) => fc.assert(property, { seed: 560001, numRuns });
