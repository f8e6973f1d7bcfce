import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import ClientPicker from "../../components/agenda/ClientPicker";
import ServicePicker from "../../components/agenda/ServicePicker";
import TimeChoices from "../../components/agenda/TimeChoices";
import { useShowBooked } from "../../components/agenda/useBookNext";
import ClockField from "../../components/inputs/ClockField";
import MoneyField from "../../components/inputs/MoneyField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import Column from "../../components/layout/Column";
import FormScreen from "../../components/layout/FormScreen";
import Row from "../../components/layout/Row";
import Note from "../../components/Note";
import { isDate, isTime } from "../../core/calendar";
import { hourWords } from "../../core/dateWords";
import { durationWords } from "../../core/duration";
import { appointmentForm, appointmentValues } from "../../core/forms/appointment";
import { formatAmount, formatMoney, parseMoney } from "../../core/money";
import { addMinutes, instantAt } from "../../core/time";
import { visitTotals } from "../../core/visits";
import { saveAppointment } from "../../store/agenda/appointments";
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
    const [serviceIds, date, time, price] = useWatch({
        control: form.control,
        name: ["serviceIds", "date", "time", "price"],
    });
    const { durationMin, priceCents } = visitTotals(serviceIds, services, visit);
    // Once she has typed a price it stands, whatever she ticks.
    const [isPriceTyped, setPriceTyped] = useState(false);

    function chooseServices(ids) {
        form.setValue("serviceIds", ids, { shouldDirty: true });
        const cents = visitTotals(ids, services, visit).priceCents;
        if (!isPriceTyped) form.setValue("price", cents === null ? "" : formatAmount(cents));
    }

    const chooseAdded = useEffectEvent((id) => chooseServices([...new Set([...serviceIds, id])]));
    useEffect(() => {
        if (addedServiceId) chooseAdded(addedServiceId);
    }, [addedServiceId]);

    return (
        <FormScreen
            title={visit ? "Editar agendamento" : "Novo agendamento"}
            form={form}
            notice={visit && priceChangeWords(visit, price)}
        >
            <ClientPicker />
            <ServicePicker
                services={services.filter(({ id, active }) => active || visit?.serviceIds.includes(id))}
                onChange={chooseServices}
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
                {durationMin > 0 && isDate(date) && isTime(time) && (
                    <Note>
                        Termina às {hourWords(zone, addMinutes(instantAt(zone, date, time), durationMin))} (
                        {durationWords(durationMin)})
                    </Note>
                )}
            </Column>
            {isDate(date) && <TimeChoices date={date} durationMin={durationMin} exceptId={visit?.id} />}
            <MoneyField
                name="price"
                label="Valor"
                hint={
                    isPriceTyped && priceCents > 0 && `Sem a sua mudança, seria ${formatMoney(priceCents)}.`
                }
                onTyped={(text) => setPriceTyped(text !== "")}
            />
            <TextField name="notes" label="Observações" multiline />
        </FormScreen>
    );
}
