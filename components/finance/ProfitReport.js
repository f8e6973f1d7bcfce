import { useState } from "react";
import { useReport } from "../../store/money/finance";
import Card from "../Card";
import Segments from "../inputs/Segments";
import Column from "../layout/Column";
import Scroll from "../layout/Scroll";
import Note from "../Note";
import Figure from "./Figure";
import PeriodStepper from "./PeriodStepper";
import { PartsChart, PartsList } from "./ReportParts";

const PERIODS = { month: "Mês", year: "Ano" };

function Report({ total, ...breakdown }) {
    const isEmpty = total.revenue === 0 && total.expenses === 0;
    return (
        <>
            <Card>
                <Figure name="Lucro" cents={total.profit} leads />
                <Figure name="Receita" cents={total.revenue} />
                <Figure name="Despesas" cents={total.expenses} />
                <Note>
                    {isEmpty && "Nada recebido nem gasto neste período. "}A receita soma os atendimentos
                    concluídos e pagos.
                </Note>
            </Card>
            <PartsChart {...breakdown} />
            {(total.owed > 0 || total.held > 0) && (
                <Card>
                    <Figure name="A receber" cents={total.owed} />
                    <Figure name="Recebido fora da receita" cents={total.held} />
                    <Note>Sinais, pagamentos parciais e o que ficou de faltas e cancelamentos.</Note>
                </Card>
            )}
            {!isEmpty && <PartsList {...breakdown} />}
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
