import * as fc from "fast-check";
import { range } from "../../core/lists.js";

/** Holds `predicate` over generated inputs. `SEED` tries other inputs than the usual ones. */
export const holds = (arbitraries, predicate, numRuns = 300) =>
    fc.assert(fc.property(...arbitraries, predicate), { seed: Number(process.env.SEED ?? 2027), numRuns });

/** The seeds of a test that plays random actions. `SEED` and `RUNS` try others, and more. */
export const seeds = (runs) =>
    range(Number(process.env.RUNS ?? runs)).map((index) => Number(process.env.SEED ?? 1) + index);
