import { isOwing, isPaid, paymentWords, receivedOf } from "../../core/payments";
import { STATUS_LABELS } from "../../core/visits";
import { statusTones } from "../../theme";
import Tag from "../Tag";
import { AnswerTag } from "./Answer";

export default function VisitTags({ visit, clash, isReminded }) {
    return (
        <>
            <Tag tone={statusTones[visit.status]}>{STATUS_LABELS[visit.status]}</Tag>
            {(isPaid(visit) || isOwing(visit) || receivedOf(visit) > 0) && (
                <Tag tone={isOwing(visit) ? "warning" : "good"}>{paymentWords(visit)}</Tag>
            )}
            <AnswerTag visit={visit} isReminded={isReminded} />
            {clash && <Tag tone="danger">Conflito com {clash.client.name}</Tag>}
        </>
    );
}
