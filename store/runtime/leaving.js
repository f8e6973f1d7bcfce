import { useEffect } from "react";
import { askBeforeClosing, onBrowserBack } from "../../device/browserBack";
import { closeTopSheet } from "./sheets";

/** The browser's Back closes the top sheet or else calls `leaveScreen`, which returns whether it could. */
export const followBrowserBack = (leaveScreen) => onBrowserBack(() => closeTopSheet() || leaveScreen());

export function useAskBeforeClosing(hasChanges) {
    useEffect(() => (hasChanges ? askBeforeClosing() : undefined), [hasChanges]);
}
