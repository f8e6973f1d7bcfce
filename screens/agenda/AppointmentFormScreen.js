import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import ClientPicker from "../../components/agenda/ClientPicker";
import RepeatChoice from "../../components/agenda/RepeatChoice";
import ServicePicker from "../../components/agenda/ServicePicker";
import TimeChoices from "../../components/agenda/TimeChoices";
import { useShowBooked } from "../../components/agenda/useBookNext";
import { useServiceChoice } from "../../components/agenda/useServiceChoice";
import ClockField from "../../components/inputs/ClockField";
import MoneyField from "../../components/inputs/MoneyField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import Column from "../../components/layout/Column";
import FormScreen from "../../components/layout/FormScreen";
import Row from "../../components/layout/Row";
import Note from "../../components/Note";
import { isDate } from "../../core/calendar";
import { hourWords } from "../../core/dateWords";
import { durationWords } from "../../core/duration";
import { appointmentForm, appointmentValues } from "../../core/forms/appointment";
import { formatMoney, parseMoney } from "../../core/money";
import { overlaps } from "../../core/slots";
import { addMinutes, instantAt } from "../../core/time";
import { visitTotals } from "../../core/visits";
import { saveAppointment } from "../../store/agenda/booking";
import { usePendingRequests } from "../../store/agenda/requests";
import { useAreaCode, useSetup } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";

/** The price's field is often out of view, so any change to a saved visit's price is said beside Salvar. */
function priceChangeWords({ priceCents }, typed) {
    const cents = parseMoney(typed);
    if (cents === null) return `O valor era ${formatMoney(priceCents)}. Digite o novo, mais abaixo.`;
    return cents !== priceCents && `O valor passa de ${formatMoney(priceCents)} para ${formatMoney(cents)}.`;
}

/** Edits `visit`, or books a new one at `start`, perhaps with its `client`, `serviceIds` and `priceCents`. */
export default function AppointmentFormScreen({ navigation, route }) {
    const { visit, addedServiceId, ...preset } = route.params;
    const { services } = useSetup();
    const { zone, today } = useSalonClock();

    const showBooked = useShowBooked();
    const form = useTypedForm({
        schema: appointmentForm({ areaCode: useAreaCode(), zone }),
        values: appointmentValues(visit ?? preset, zone),
        isEdit: Boolean(visit),
        async onSubmit(fields, all) {
            const id = await saveAppointment(fields, visit);
            if (!id) return;
            if (visit)
                navigation.popTo("Appointment", { id, formerId: id === visit.id ? undefined : visit.id });
            else showBooked(id, all.start);
        },
    });
    const [serviceIds, date, time, price, everyWeeks] = useWatch({
        control: form.control,
        name: ["serviceIds", "date", "time", "price", "everyWeeks"],
    });
    const { durationMin, priceCents } = visitTotals(serviceIds, services, visit);
    const { chooseServices, isPriceTyped, onPriceTyped } = useServiceChoice(form, visit);
    const start = instantAt(zone, date, time);
    const end = start && addMinutes(start, durationMin || 1);
    const request = usePendingRequests()?.find((each) => overlaps(each, { start, end }));
    const notices = [
        request &&
            `${request.clientName} pediu este horário (${hourWords(zone, request.start)}), e espera a sua resposta.`,
        visit && priceChangeWords(visit, price),
    ];

    const chooseAdded = useEffectEvent((id) => chooseServices([...new Set([...serviceIds, id])]));
    useEffect(() => {
        if (addedServiceId) chooseAdded(addedServiceId);
    }, [addedServiceId]);

    return (
        <FormScreen
            title={visit ? "Editar agendamento" : "Novo agendamento"}
            form={form}
            notice={notices.filter(Boolean).join(" ")}
        >
            <ClientPicker />
            <ServicePicker
                services={services.filter(({ id, active }) => active || visit?.serviceIds.includes(id))}
                onChange={chooseServices}
                onAdd={() => navigation.navigate("ServiceForm", { forAppointment: true })}
            />
            <Column gap="xs">
                <Row wrap style={{ alignItems: "flex-start" }}>
                    <ClockField
                        name="date"
                        mode="date"
                        label="Data"
                        today={today}
                        style={{ flexGrow: 3, flexBasis: 172 }}
                    />
                    <ClockField
                        name="time"
                        mode="time"
                        label="Início"
                        style={{ flexGrow: 1, flexBasis: 106 }}
                    />
                </Row>
                {durationMin > 0 && start && (
                    <Note>
                        Termina às {hourWords(zone, end)} ({durationWords(durationMin)})
                    </Note>
                )}
            </Column>
            {isDate(date) && <TimeChoices date={date} durationMin={durationMin} exceptId={visit?.id} />}
            {!visit && (
                <RepeatChoice
                    value={everyWeeks}
                    onChange={(weeks) => form.setValue("everyWeeks", weeks, { shouldDirty: true })}
                />
            )}
            <MoneyField
                name="price"
                label="Valor"
                hint={
                    isPriceTyped && priceCents > 0 && `Sem a sua mudança, seria ${formatMoney(priceCents)}.`
                }
                onTyped={onPriceTyped}
            />
            <TextField name="notes" label="Observações" multiline />
        </FormScreen>
    );
}
