import { StyleSheet, View } from "react-native";
import { bookedTotals } from "../../core/agenda";
import { dateWords, hourWords } from "../../core/dateWords";
import { shortNameOf } from "../../core/messaging/greeting";
import { countOf } from "../../core/text";
import { colors, tones } from "../../theme";
import AppText from "../AppText";
import Tappable from "../Tappable";
import { TEXT_SCALE } from "./measures";

export const LARGEST_TEXT = 1.2;
const LINE_HEIGHT = 13;

/** A piece's look and its lines of words, of which a short piece shows only the first. */
function describe({ start, isFree, block, request, visit, clash }, zone) {
    if (block) return { tone: "neutral", lines: ["Bloq.", block.label] };
    const hour = hourWords(zone, start);
    if (isFree) return { lines: [hour] };
    const name = shortNameOf(visit?.client ?? { name: request.clientName });
    if (request) return { tone: "warning", lines: [hour, "Pedido", name] };
    if (clash) return { tone: "danger", lines: [hour, "Conflito", name] };
    return visit.status === "completed"
        ? { tone: "good", lines: [hour, name, "Feito"] }
        : { tone: "brand", lines: [hour, name] };
}

function dayLabel({ date, visits, rows, blocks, slots, isClosed }) {
    const requests = rows.filter((row) => row.request).length;
    const facts = [
        countOf(bookedTotals(visits).count, "agendamento"),
        requests > 0 && countOf(requests, "pedido"),
        blocks.length > 0 && countOf(blocks.length, "bloqueio"),
        isClosed ? "folga" : countOf(slots.length, "livre"),
    ];
    return `Ver ${dateWords(date)}: ${facts.filter(Boolean).join(", ")}`;
}

/** One day of the week's chart. The whole column is the target, since half an hour is too small for a thumb. */
export default function WeekColumn({ day, pieces, yOf, zone, onOpen }) {
    const words = { variant: "caption", maxFontSizeMultiplier: LARGEST_TEXT, "aria-hidden": true };
    return (
        <View style={styles.column}>
            <Tappable
                label={dayLabel(day)}
                style={[styles.ground, day.isClosed && styles.closed]}
                onPress={onOpen}
            />
            {day.isClosed && pieces.length === 0 && (
                <AppText {...words} color={colors.quiet} centered style={styles.piece}>
                    Folga
                </AppText>
            )}
            {pieces.map((piece) => {
                const { tone, lines } = describe(piece, zone);
                const top = yOf(piece.from);
                const height = yOf(piece.to) - top - 1;
                const room = Math.floor((height + 1) / (LINE_HEIGHT * Math.min(TEXT_SCALE, LARGEST_TEXT)));
                const face = tone
                    ? { backgroundColor: tones[tone].ground, borderColor: tones[tone].bar }
                    : styles.free;
                return (
                    <View
                        key={piece.key}
                        aria-hidden
                        style={[styles.piece, styles.framed, face, { top, height }]}
                    >
                        {lines
                            .filter(Boolean)
                            .slice(0, room)
                            .map((line, index) => (
                                <AppText
                                    key={index}
                                    {...words}
                                    color={tone ? tones[tone].ink : colors.quiet}
                                    numberOfLines={1}
                                    ellipsizeMode="clip"
                                    style={styles.line}
                                >
                                    {line}
                                </AppText>
                            ))}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1 },
    ground: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.surface },
    closed: { backgroundColor: colors.tint },
    piece: { position: "absolute", left: 2, right: 1, pointerEvents: "none" },
    framed: { paddingLeft: 2, borderRadius: 4, borderLeftWidth: 2, overflow: "hidden" },
    free: { borderWidth: 1, borderLeftWidth: 1, borderStyle: "dashed", borderColor: colors.primarySoft },
    line: { fontSize: 10, lineHeight: LINE_HEIGHT },
});
