import { StyleSheet, View } from "react-native";
import { addDays, partsOf } from "../../core/calendar";
import { MONTHS, monthWords } from "../../core/dateWords";
import { formatMoney } from "../../core/money";
import { capitalize } from "../../core/text";
import { colors, space } from "../../theme";
import AppText from "../AppText";
import Card from "../Card";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Note from "../Note";
import Figure from "./Figure";
import MoneyBars from "./MoneyBars";

const SERIES = [
    { name: "Receita", figure: "revenue", color: colors.primaryDeep },
    { name: "Despesas", figure: "expenses", color: colors.quiet },
];

/** A week's first and last day, or its only one. */
const endsOf = ({ first, next }) => [...new Set([first, addDays(next, -1)].map((date) => partsOf(date).day))];

const VIEWS = {
    month: {
        title: "Semana a semana",
        chart: "Gráfico de receita e despesas de cada semana",
        list: "Lucro de cada semana",
        legend: SERIES,
        nameOf: (week) => `${endsOf(week).join(" a ")} de ${MONTHS[partsOf(week.first).month - 1]}`,
        groupOf: (week) => ({
            label: endsOf(week).join("–"),
            bars: SERIES.map(({ figure, color }) => ({ cents: week[figure], color })),
        }),
    },
    year: {
        title: "Mês a mês",
        chart: "Gráfico do lucro de cada mês",
        list: "Lucro de cada mês",
        legend: [
            { name: "Lucro", color: colors.gain },
            { name: "Prejuízo", color: colors.danger },
        ],
        nameOf: ({ first }) => capitalize(monthWords(first)),
        groupOf: ({ first, profit }) => ({
            label: capitalize(monthWords(first)[0]),
            bars: [{ cents: profit, color: profit < 0 ? colors.danger : colors.gain }],
        }),
    },
};

export function PartsChart({ period, parts }) {
    const { title, chart, legend, groupOf } = VIEWS[period];
    return (
        <Card>
            <AppText variant="strong">{title}, em reais</AppText>
            <MoneyBars groups={parts.map(groupOf)} label={chart} />
            <Row wrap style={styles.legend}>
                {legend.map(({ name, color }) => (
                    <Row key={name}>
                        <View style={[styles.swatch, { backgroundColor: color }]} />
                        <Note>{name}</Note>
                    </Row>
                ))}
            </Row>
        </Card>
    );
}

export function PartsList({ period, parts }) {
    const { list, nameOf } = VIEWS[period];
    return (
        <Card>
            <AppText variant="strong">{list}</AppText>
            {parts.map((part) => (
                <Column key={part.first} gap="xs">
                    <Figure name={nameOf(part)} cents={part.profit} />
                    <Note>
                        Receita {formatMoney(part.revenue)} · Despesas {formatMoney(part.expenses)}
                    </Note>
                </Column>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    legend: { justifyContent: "center", columnGap: space.lg },
    swatch: { width: 10, height: 10, borderRadius: 3 },
});
