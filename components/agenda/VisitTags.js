import { isOwing, isPaid, paymentWords, STATUS_LABELS } from "../../core/visits";
import { statusTones } from "../../theme";
import Tag from "../Tag";

export default function VisitTags({ visit, clash }) {
    return (
        <>
            <Tag tone={statusTones[visit.status]}>{STATUS_LABELS[visit.status]}</Tag>
            {(isPaid(visit) || isOwing(visit)) && (
                <Tag tone={isPaid(visit) ? "good" : "warning"}>{paymentWords(visit)}</Tag>
            )}
            {clash && <Tag tone="danger">Conflito com {clash.client.name}</Tag>}
        </>
    );
}
