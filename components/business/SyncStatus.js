import { momentWords } from "../../core/dateWords";
import { countOf } from "../../core/text";
import { resendRefused, useQueueStatus, useSync } from "../../store/account/sync";
import { useSalonClock } from "../../store/runtime/clock";
import { troubleWords } from "../../store/runtime/errors";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import SectionTitle from "../layout/SectionTitle";
import Note from "../Note";
import Notice from "../Notice";

const TYPE_LABELS = {
    appointment: "Agendamento",
    bookingRequest: "Pedido",
    business: "Negócio",
    client: "Cliente",
    expense: "Despesa",
    messageList: "Lista de envio",
    messageLog: "Mensagem",
    messageTemplate: "Modelo de mensagem",
    payment: "Pagamento",
    product: "Produto",
    service: "Serviço",
    stockMovement: "Ajuste de estoque",
    timeBlock: "Bloqueio",
    timeWish: "Espera por vaga",
    visitAnswer: "Resposta de cliente",
    visitSeries: "Horário fixo",
    workingHours: "Horário de trabalho",
};
const REFUSALS_SHOWN = 10;

export default function SyncStatus() {
    const { zone, today } = useSalonClock();
    const trouble = useSync((state) => state.trouble);
    const { syncedAt, unsent, refused = [] } = useQueueStatus() ?? {};
    return (
        <Card>
            <SectionTitle>Sincronização</SectionTitle>
            {syncedAt && (
                <>
                    <AppText>
                        {unsent > 0
                            ? `${countOf(unsent, "alteração", "alterações")} por enviar`
                            : "Tudo enviado"}
                    </AppText>
                    <Note>Última sincronização: {momentWords(zone, syncedAt, today)}</Note>
                </>
            )}
            <Notice text={trouble && troubleWords(trouble)} />
            {refused.slice(0, REFUSALS_SHOWN).map(({ type, id, data, refusal }) => (
                <Notice
                    key={`${type} ${id}`}
                    tone="danger"
                    text={`O servidor recusou: ${TYPE_LABELS[type]} ${data.name ?? ""} (${refusal}). Continua guardado neste aparelho.`}
                />
            ))}
            <Button title="Sincronizar agora" icon="sync-outline" small isSlow onPress={resendRefused} />
        </Card>
    );
}
