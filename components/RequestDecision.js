import { useState } from "react";
import { blockTitle, blockWords } from "../core/blocks";
import { hourWords, momentWords } from "../core/dateWords";
import { likelyAnswer } from "../core/requests";
import { acceptAsBooked, acceptAsMove, acceptRequest, rejectRequest } from "../store/agenda/requests";
import { useSalonClock } from "../store/runtime/clock";
import { explain } from "../store/runtime/errors";
import Button from "./Button";
import Row, { inRow } from "./layout/Row";
import Notice from "./Notice";

const warningOf = ({ declined, booked, clash, block }, { zone, today }) =>
    [
        declined &&
            `${declined.client.name} avisou que não vai poder ${momentWords(zone, declined.start, today)}.`,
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
    const clock = useSalonClock();
    const [problem, setProblem] = useState(null);
    const { declined, booked } = request.inTheWay;
    const likely = likelyAnswer(request);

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
                text={problem ?? warningOf(request.inTheWay, clock)}
            />
            {declined && <Button title="Remarcar" kind="primary" isSlow onPress={deciding(acceptAsMove)} />}
            {likely === "booked" && (
                <Button title="Já agendei" kind="primary" onPress={deciding(acceptAsBooked)} />
            )}
            <Row wrap>
                <Button title="Recusar" style={inRow.grow} onPress={deciding(rejectRequest)} />
                <Button
                    title="Aceitar"
                    kind={likely === "accept" ? "primary" : "outline"}
                    isSlow
                    style={inRow.grow}
                    onPress={deciding(acceptRequest)}
                />
            </Row>
            {booked && likely !== "booked" && (
                <Button
                    title="É o horário que já marquei"
                    kind="plain"
                    small
                    onPress={deciding(acceptAsBooked)}
                />
            )}
        </>
    );
}
