import { useNavigation } from "@react-navigation/native";
import { isExpected } from "../../core/answers";
import { standingCharge } from "../../core/messaging/charges";
import { dayReminderDraft, thanksDraft } from "../../core/messaging/drafts";
import { kindOf, labelOf } from "../../core/messaging/kinds";
import { waitsForNotice } from "../../core/messaging/notices";
import { openedStamp } from "../../core/messaging/stamps";
import { isChargeable } from "../../core/payments";
import { overlaps } from "../../core/slots";
import { dateIn, toIso } from "../../core/time";
import { holdsTime, isOn, isUpcoming } from "../../core/visits";
import {
    addDoneService,
    cancelVisits,
    completeVisit,
    deleteVisit,
    markMissed,
    reopenVisit,
} from "../../store/agenda/appointments";
import { offerFreedTime, offerMessages } from "../../store/messages/offers";
import { askToRefund, markPaid } from "../../store/money/payments";
import { chargeWithPix } from "../../store/money/pix";
import { useSalonClock } from "../../store/runtime/clock";
import { useBookNext } from "./useBookNext";

/**
 * All that she can do with a visit now: the `next` step, `shortcuts` for what fits this moment, and the `rare` rest.
 * Each is `{ title, icon, onPress }`, or has a `draft` to send. Any other message is under "Mensagem".
 * `charge` is the one that she has sent and that still stands.
 */
export function useVisitActions({ visit, sameDay, namedWith, notices }) {
    const navigation = useNavigation();
    const clock = useSalonClock();
    const bookNext = useBookNext();
    const { status } = visit;
    const [isScheduled, isCompleted, hasClient] = [
        status === "scheduled",
        status === "completed",
        !visit.client.deletedAt,
    ];

    const isForLater = dateIn(clock.zone, visit.start) > clock.today;
    const message = (draft) =>
        hasClient && {
            title: labelOf(draft),
            label: `Enviar ${labelOf(draft).toLowerCase()}`,
            icon: kindOf(draft).icon,
            draft,
        };
    const unsent = (action) => action && !openedStamp(action.draft) && action;

    const hasNewsToTell = waitsForNotice(notices)(visit) && isUpcoming(visit, clock.now);
    const remind =
        isExpected(visit, clock.now) && !hasNewsToTell && message(dayReminderDraft(visit, sameDay, clock));
    const thank = isCompleted && message(thanksDraft([visit]));
    const complete = isScheduled && {
        title: "Concluir",
        icon: "checkmark",
        onPress: () => completeVisit(visit),
    };
    const charge = standingCharge(visit, namedWith, clock.now);
    const pay = isChargeable(visit) && {
        title: "Marcar como pago",
        icon: "cash-outline",
        // It starts from what she asked for this visit alone.
        onPress: () => markPaid([visit], charge?.visits.length === 1 ? charge.amountCents : undefined),
    };
    const again = isCompleted &&
        hasClient && { title: "Agendar a próxima", icon: "calendar-outline", onPress: () => bookNext(visit) };
    const next =
        unsent(remind) ||
        (!isForLater && !hasNewsToTell && complete) ||
        (isCompleted && (pay || unsent(thank) || again));
    const others = (actions) => actions.filter((action) => action && action !== next);

    return {
        charge,
        next,
        shortcuts: others([
            !isForLater && complete,
            charge && pay,
            unsent(remind),
            unsent(thank),
            !isCompleted && {
                title: "Remarcar",
                icon: "swap-horizontal",
                onPress: () => navigation.navigate("AppointmentForm", { visit }),
            },
            isOn(visit) &&
                isChargeable(visit) && {
                    title: "Cobrar com Pix",
                    icon: "qr-code-outline",
                    onPress: () => chargeWithPix(visit),
                },
            again,
            status === "cancelled" &&
                visit.start > toIso(clock.now) &&
                !sameDay.some((other) => holdsTime(other) && overlaps(other, visit)) &&
                visit.cancelledBy !== "dayOff" && {
                    title: "Oferecer o horário",
                    icon: "time-outline",
                    isChat: true,
                    onPress: () => offerFreedTime([visit]),
                },
            hasClient && {
                title: "Mensagem",
                icon: "chatbubbles-outline",
                isChat: true,
                onPress: () => offerMessages(visit.clientId, visit.id),
            },
        ]),
        rare: others([
            isForLater && complete,
            !charge && pay,
            isCompleted &&
                hasClient && { title: "Fez mais um serviço", onPress: () => addDoneService(visit) },
            !isOn(visit) &&
                isChargeable(visit) && { title: "Cobrar com Pix", onPress: () => chargeWithPix(visit) },
            visit.heldCents > 0 && { title: "Devolver valor", onPress: () => askToRefund(visit) },
            isScheduled && { title: "Faltou", onPress: () => markMissed(visit) },
            isScheduled && { title: "Cancelar horário", onPress: () => cancelVisits([visit]) },
            !isScheduled &&
                !visit.holdsNoTime && { title: "Voltar para agendado", onPress: () => reopenVisit(visit) },
            {
                title: "Excluir",
                kind: "danger",
                onPress: async () => (await deleteVisit(visit)) && navigation.goBack(),
            },
        ]),
    };
}
