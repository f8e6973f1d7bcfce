import { useController, useWatch } from "react-hook-form";
import { joinList } from "../../core/text";
import { useUsualServiceIds } from "../../store/agenda/booking";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import Row from "../layout/Row";

export default function ServicePicker({ services, onChange, onAdd }) {
    const { field, fieldState } = useController({ name: "serviceIds" });
    const chosen = field.value;
    const usualIds = useUsualServiceIds(useWatch({ name: "clientId" })) ?? [];
    const usual = services.filter(({ id }) => usualIds.includes(id));
    const toggle = (id) =>
        onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
    return (
        <FieldFrame label="Serviços" error={fieldState.error}>
            <Row wrap>
                {services.map(({ id, name }) => (
                    <Chip
                        key={id}
                        role="checkbox"
                        title={name}
                        isOn={chosen.includes(id)}
                        onPress={() => toggle(id)}
                    />
                ))}
                {onAdd && <Chip icon="add" title="Novo serviço" onPress={onAdd} />}
            </Row>
            {usual.length > 0 && chosen.length === 0 && (
                <Row>
                    <Chip
                        icon="repeat"
                        title={`O de sempre: ${joinList(usual.map(({ name }) => name))}`}
                        onPress={() => onChange(usual.map(({ id }) => id))}
                    />
                </Row>
            )}
        </FieldFrame>
    );
}
