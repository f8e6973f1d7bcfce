// What she last did, while Desfazer can take it back.
import { create } from "zustand";

/** `{ words, journal }`, or null. */
export const useLastAction = create(() => null);

export const forgetLastAction = () => useLastAction.setState(null, true);
