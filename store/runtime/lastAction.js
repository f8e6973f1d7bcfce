// What she last did to a row of Para enviar, which she can undo on the spot.
import { create } from "zustand";

/** `{ words, undo }`, or null. */
export const useLastAction = create(() => null);

export const offerUndo = (words, undo) => useLastAction.setState({ words, undo }, true);

export const forgetLastAction = () => useLastAction.setState(null, true);

export function undoLastAction() {
    const { undo } = useLastAction.getState();
    forgetLastAction();
    return undo();
}
