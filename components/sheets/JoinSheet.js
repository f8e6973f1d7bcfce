import { useState } from "react";
import { joinOutcome } from "../../core/joins";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Notice from "../Notice";
import SheetFrame from "./SheetFrame";

const Lines = ({ details }) =>
    details.map(({ label, text }) => (
        <AppText key={label}>
            <AppText variant="strong">{label}:</AppText> {text}
        </AppText>
    ));

/** Shows what a join keeps and drops, and answers `{ kept, twin }`. With `canSwap` she may keep the twin instead. */
export default function JoinSheet({ kept, twin, canSwap, answer }) {
    const [pair, setPair] = useState({ kept, twin });
    const { stays, goes } = joinOutcome(pair.kept, pair.twin);
    return (
        <SheetFrame title="Juntar os dois cadastros?" message="Não dá para desfazer." answer={answer}>
            <Card role="group" aria-label="O que fica">
                <Lines details={stays} />
            </Card>
            <Notice text={goes.length > 0 && "Não fica:"}>
                <Lines details={goes} />
            </Notice>
            {canSwap && goes.length > 0 && (
                <Button
                    title={`Manter o cadastro de ${pair.twin.name}`}
                    icon="swap-vertical"
                    small
                    onPress={() => setPair({ kept: pair.twin, twin: pair.kept })}
                />
            )}
            <Button title="Juntar" kind="primary" onPress={() => answer(pair)} />
        </SheetFrame>
    );
}
