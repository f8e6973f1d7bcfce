import * as fc from "fast-check";

/** Holds `predicate` over generated inputs. `SEED` tries other inputs than the usual ones. */
export const holds = (arbitraries, predicate, numRuns = 300) =>
    fc.assert(fc.property(...arbitraries, predicate), { seed: Number(process.env.SEED ?? 2027), numRuns });
