import { useState } from "react";
import { blockTitle, blockWords } from "../core/blocks";
import { hourWords } from "../core/dateWords";
import { acceptAsBooked, acceptRequest, rejectRequest } from "../store/agenda/requests";
import { useSalonClock } from "../store/runtime/clock";
import { explain } from "../store/runtime/errors";
import Button from "./Button";
import Row, { inRow } from "./layout/Row";
import Notice from "./Notice";

const warningOf = ({ booked, clash, block }, zone) =>
    [
        booked && `${booked.client.name} já está na agenda às ${hourWords(zone, booked.start)}.`,
        clash &&
            clash.id !== booked?.id &&
            `Conflito com ${clash.client.name}, às ${hourWords(zone, clash.start)}.`,
        !clash && block && `${blockTitle(block)}: ${blockWords(block, zone)}.`,
    ]
        .filter(Boolean)
        .join(" ");

/** The answers to a pending request, under whatever has taken its time. */
export default function RequestDecision({ request, onDecided }) {
    const { zone } = useSalonClock();
    const [problem, setProblem] = useState(null);
    const { booked } = request.inTheWay;

    const deciding = (decide) => async () => {
        setProblem(null);
        try {
            if (await decide(request)) onDecided();
        } catch (error) {
            setProblem(explain(error).message);
        }
    };

    return (
        <>
            <Notice
                tone={problem ? "danger" : "warning"}
                text={problem ?? warningOf(request.inTheWay, zone)}
            />
            {booked && <Button title="Já agendei" kind="primary" onPress={deciding(acceptAsBooked)} />}
            <Row wrap>
                <Button title="Recusar" style={inRow.grow} onPress={deciding(rejectRequest)} />
                <Button
                    title="Aceitar"
                    kind={booked ? "outline" : "primary"}
                    isSlow
                    style={inRow.grow}
                    onPress={deciding(acceptRequest)}
                />
            </Row>
        </>
    );
}
