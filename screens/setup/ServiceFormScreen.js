import MoneyField from "../../components/inputs/MoneyField";
import SwitchField from "../../components/inputs/SwitchField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import { serviceForm, serviceValues } from "../../core/forms/service";
import { USUAL_RETURN_DAYS } from "../../core/limits";
import { removeService, saveService } from "../../store/salon/services";

/** With `forAppointment`, the new service goes back to the appointment being booked, already chosen. */
export default function ServiceFormScreen({ navigation, route }) {
    const { service, forAppointment } = route.params;
    const form = useTypedForm({
        schema: serviceForm,
        values: serviceValues(service),
        isEdit: Boolean(service),
        async onSubmit(fields) {
            const addedServiceId = await saveService({ ...fields, id: service?.id });
            if (forAppointment) navigation.popTo("AppointmentForm", { addedServiceId }, { merge: true });
            else navigation.goBack();
        },
    });
    return (
        <FormScreen
            title={service ? "Editar serviço" : "Novo serviço"}
            form={form}
            removal={service && { title: "Excluir serviço", action: () => removeService(service) }}
        >
            <TextField name="name" label="Nome" icon="cut-outline" autoFocus={!service} />
            <TextField
                name="durationMin"
                label="Duração (minutos)"
                icon="time-outline"
                inputMode="numeric"
                selectTextOnFocus
            />
            <MoneyField name="priceCents" label="Preço" />
            <TextField
                name="returnDays"
                label="Retorno em quantos dias"
                icon="refresh-outline"
                inputMode="numeric"
                placeholder="Opcional"
                hint={`Quando chamar de volta quem fez este serviço. Em branco, ${USUAL_RETURN_DAYS} dias.`}
            />
            <SwitchField name="bookable" title="Oferecer no link de agendamento" />
        </FormScreen>
    );
}
