import { useEffect, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { wishForm, wishValues } from "../../core/forms/wish";
import { PERIODS } from "../../core/messaging/vacancies";
import { useUsualServiceIds } from "../../store/agenda/booking";
import { useAreaCode } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";
import { useActiveServices } from "../../store/salon/services";
import ClientPicker from "../agenda/ClientPicker";
import ChoiceField from "../inputs/ChoiceField";
import ClockField from "../inputs/ClockField";
import FormSheet from "./FormSheet";

/** It follows the chosen client's usual service until she picks one. */
function ServiceChoice({ services }) {
    const { setValue } = useFormContext();
    const [isPicked, setPicked] = useState(false);
    const usualId = useUsualServiceIds(useWatch({ name: "clientId" }))?.find((id) =>
        services.some((service) => service.id === id),
    );
    useEffect(() => {
        if (usualId && !isPicked) setValue("serviceId", usualId);
    }, [usualId, isPicked, setValue]);
    return (
        <ChoiceField
            name="serviceId"
            label="Serviço"
            options={services.map(({ id, name }) => [id, name])}
            onChosen={() => setPicked(true)}
        />
    );
}

export default function WishSheet({ preset, ...sheet }) {
    const { today } = useSalonClock();
    const services = useActiveServices();
    return (
        <FormSheet
            title="Avisar se vagar"
            schema={wishForm({ areaCode: useAreaCode(), today })}
            values={wishValues({ ...preset, serviceId: services[0]?.id })}
            submit={{ title: "Salvar" }}
            {...sheet}
        >
            <ClientPicker />
            <ClockField name="date" mode="date" label="Dia" today={today} />
            <ChoiceField
                name="period"
                label="Período"
                options={Object.entries(PERIODS).map(([period, { title }]) => [period, title])}
            />
            <ServiceChoice services={services} />
        </FormSheet>
    );
}
