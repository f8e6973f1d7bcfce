import { useState } from "react";
import { monthWords } from "../../core/dateWords";
import { formatMoney } from "../../core/money";
import { capitalize } from "../../core/text";
import { useReport } from "../../store/finance";
import { colors } from "../../theme";
import Card from "../Card";
import Segments from "../inputs/Segments";
import Column from "../layout/Column";
import Scroll from "../layout/Scroll";
import Note from "../Note";
import Figure from "./Figure";
import MoneyBars from "./MoneyBars";
import PeriodStepper from "./PeriodStepper";

const PERIODS = { month: "Mês", year: "Ano" };

const profitBar = (label, cents) => ({ label, cents, color: cents < 0 ? colors.danger : colors.gain });

function Report({ months, total }) {
    const isYear = months.length > 1;
    const bars = isYear
        ? months.map(({ month, profit }) => profitBar(capitalize(monthWords(month)[0]), profit))
        : [
              { label: "Receita", cents: total.revenue, color: colors.primary },
              { label: "Despesas", cents: total.expenses, color: colors.accent },
              profitBar("Lucro", total.profit),
          ];
    const isEmpty = total.revenue === 0 && total.expenses === 0;
    return (
        <>
            <Card>
                <Figure name="Receita" cents={total.revenue} />
                <Figure name="Despesas" cents={total.expenses} />
                <Figure name="Lucro" cents={total.profit} variant="strong" />
                <Note>A receita soma os atendimentos concluídos e pagos.</Note>
            </Card>
            {(total.owed > 0 || total.held > 0) && (
                <Card>
                    <Figure name="A receber" cents={total.owed} />
                    <Figure name="Recebido fora da receita" cents={total.held} />
                    <Note>Sinais, pagamentos parciais e o que ficou de faltas e cancelamentos.</Note>
                </Card>
            )}
            <Card>
                {(isEmpty || isYear) && (
                    <Note>{isEmpty ? "Nada recebido nem gasto neste período." : "Lucro de cada mês"}</Note>
                )}
                <MoneyBars
                    bars={bars}
                    label={isYear ? "Gráfico do lucro de cada mês" : "Gráfico de receita, despesas e lucro"}
                />
            </Card>
            {isYear && (
                <Card>
                    {months.map(({ month, revenue, expenses, profit }) => (
                        <Column key={month} gap="xs">
                            <Figure name={capitalize(monthWords(month))} cents={profit} />
                            <Note>
                                Receita {formatMoney(revenue)} · Despesas {formatMoney(expenses)}
                            </Note>
                        </Column>
                    ))}
                </Card>
            )}
        </>
    );
}

export default function ProfitReport({ date, onDateChange }) {
    const [period, setPeriod] = useState("month");
    const report = useReport(date, period);
    return (
        <Scroll>
            <Column gap="xs">
                <Segments options={PERIODS} value={period} onChange={setPeriod} />
                <PeriodStepper date={date} period={period} onChange={onDateChange} />
            </Column>
            {report && <Report {...report} />}
        </Scroll>
    );
}
