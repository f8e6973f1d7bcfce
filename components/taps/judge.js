import { createTapJudge } from "../../core/doubleTap";

/** One for the whole app, because the two halves of a double tap land on different controls. */
export const tapJudge = createTapJudge();
