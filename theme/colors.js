const palette = {
    coral: "#F79489",
    deepCoral: "#DD776C",
    lightCoral: "#FAAEA5",
    brown: "#8B2E0B",
    blush: "#FEEFED",
    paleBlush: "#FFFBFB",
    white: "#FFFFFF",
};

export const colors = {
    primary: palette.coral,
    primaryDeep: palette.deepCoral,
    primarySoft: palette.lightCoral,
    accent: palette.brown,
    tint: palette.blush,
    ground: palette.paleBlush,
    surface: palette.white,
    text: "#363636",
    quiet: "#5F5F5F",
    line: "#EBDAD7",
    inputLine: "#A8837D",
    danger: "#B3261E",
    chat: "#DCF8C6",
    chatInk: "#14532D",
    chatWall: "#EFE7DE",
    gain: "#2E7D4F",
    glow: "rgba(255, 255, 255, 0.22)",
    scrim: "rgba(54, 54, 54, 0.55)",
};

/** Ink and ground for tags, notices and statuses. */
export const tones = {
    brand: { ink: palette.brown, ground: "#FDE0DC", bar: palette.coral },
    good: { ink: colors.chatInk, ground: "#DFF3E4", bar: colors.gain },
    warning: { ink: "#6B4400", ground: "#FFF0CC", bar: "#E0A020" },
    danger: { ink: colors.danger, ground: "#FDECEA", bar: colors.danger },
    neutral: { ink: colors.quiet, ground: "#EFEFEF", bar: "#B5B5B5" },
};

export const statusTones = {
    scheduled: "brand",
    completed: "good",
    no_show: "warning",
    cancelled: "neutral",
    pending: "warning",
    accepted: "good",
    rejected: "danger",
    expired: "neutral",
};
