// What the agenda's parts share in order to line up.
import { PixelRatio, StyleSheet } from "react-native";
import { radius, space } from "../../theme";
import { page } from "../layout/page";

export const TEXT_SCALE = Math.min(PixelRatio.getFontScale(), 2);

export const TIME_WIDTH = 62 * TEXT_SCALE;

/** Leaves each of the seven days 44 points on a 320-point screen. */
export const WEEK_MARGIN = 6;

export const ROW_GAP = 3;

export const agenda = StyleSheet.create({
    list: { ...page.column, gap: ROW_GAP, paddingHorizontal: space.sm, paddingBottom: space.sm },
    /** For a small Button: its icon above its title, which leaves the width to the words beside it. */
    stacked: {
        flexDirection: "column",
        gap: 0,
        paddingHorizontal: space.xs,
        paddingVertical: 0,
        borderRadius: radius.card,
    },
});
