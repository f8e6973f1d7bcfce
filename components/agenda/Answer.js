// Whether the client is coming: how it shows, and how she notes it.
import { answerOf } from "../../core/answers";
import { cancelForClient, setAnswer } from "../../store/answers";
import Button from "../Button";
import Row, { inRow } from "../layout/Row";
import Tag from "../Tag";

/** `isReminded` makes silence worth showing. */
export function AnswerTag({ visit, isReminded }) {
    const answer = answerOf(visit);
    if (answer === null) return isReminded ? <Tag tone="warning">Sem resposta</Tag> : null;
    return <Tag tone={answer ? "good" : "danger"}>{answer ? "Confirmou" : "Não vai poder"}</Tag>;
}

export const ConfirmButton = ({ visits, ...props }) => (
    <Button
        title="Confirmou"
        label={`Confirmou: ${visits[0].client.name}`}
        icon="checkmark"
        small
        onPress={() => setAnswer(visits, true)}
        {...props}
    />
);

/** For one client's visits of a day. */
export function AnswerButtons({ visits }) {
    if (visits.every((visit) => answerOf(visit) === true)) {
        return (
            <Button title="Desfazer confirmação" kind="plain" small onPress={() => setAnswer(visits, null)} />
        );
    }
    return (
        <Row wrap>
            <ConfirmButton visits={visits} style={inRow.grow} />
            <Button
                title="Desmarcou"
                label={`Desmarcou: ${visits[0].client.name}`}
                small
                style={inRow.grow}
                onPress={() => cancelForClient(visits)}
            />
        </Row>
    );
}
