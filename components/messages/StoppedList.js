import { StyleSheet } from "react-native";
import { PAUSE_AFTER } from "../../core/messaging/messageLists";
import { endList, resumeList } from "../../store/messages/messageLists";
import { space } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";

const STOPS = {
    paused: {
        title: "Uma pausa",
        text: `Já foram ${PAUSE_AFTER} hoje. O WhatsApp pode limitar o número de quem manda muitas mensagens sem resposta. Você pode deixar o resto para amanhã, ou continuar.`,
        button: { title: "Continuar", act: resumeList },
    },
    finished: {
        title: "Lista concluída",
        text: "Não falta mais ninguém.",
        button: { title: "Encerrar", act: endList },
    },
    noTimes: {
        title: "A lista acabou",
        text: "Não há mais horário livre nesse período.",
        button: { title: "Encerrar", act: endList },
    },
};

/** Says why a list has no row to send. Its button is where "Enviar" was. */
export default function StoppedList({ list }) {
    const { title, text, button } = STOPS[list.stop];
    return (
        <Card style={styles.card}>
            <Row>
                <AppText variant="strong" style={inRow.fill}>
                    {title}
                </AppText>
                <Button title={button.title} small onPress={() => button.act(list)} />
            </Row>
            <Note>
                {text}
                {list.leftOut && ` Ficaram de fora: ${list.leftOut}.`}
            </Note>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingVertical: space.sm },
});
