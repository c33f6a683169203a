/** Seeded and quick by default. `PROPERTY_SEED` and `PROPERTY_RUN_COUNT` widen the search. */
export const PROPERTY_PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60),
};
