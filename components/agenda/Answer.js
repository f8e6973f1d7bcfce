// How she notes whether the client is coming.
import { answerOf } from "../../core/answers";
import { cancelForClient, setAnswer } from "../../store/agenda/answers";
import Button from "../Button";
import Row, { inRow } from "../layout/Row";

export const ConfirmButton = ({ visits, ...props }) => (
    <Button
        title="Confirmou?"
        label={`Confirmou: ${visits[0].client.name}`}
        small
        onPress={() => setAnswer(visits, true)}
        {...props}
    />
);

/** For one client's visits of a day. "Confirmou" covers all that she was `reminded` of with them. */
export function AnswerButtons({ visits, reminded = visits }) {
    if (visits.every((visit) => answerOf(visit) === true)) {
        return (
            <Button title="Desfazer confirmação" kind="plain" small onPress={() => setAnswer(visits, null)} />
        );
    }
    return (
        <Row wrap>
            <ConfirmButton visits={reminded} style={inRow.grow} />
            <Button
                title="Desmarcou?"
                label={`Desmarcou: ${visits[0].client.name}`}
                small
                style={inRow.grow}
                onPress={() => cancelForClient(visits)}
            />
        </Row>
    );
}
