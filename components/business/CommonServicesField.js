import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { COMMON_SERVICES } from "../../core/commonServices";
import { durationWords } from "../../core/duration";
import { colors } from "../../theme";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import PillInput from "../inputs/PillInput";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Note from "../Note";

function ServiceRow({ path, name, durationMin }) {
    const { field: tick } = useController({ name: `${path}.isTicked` });
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ name: `${path}.priceCents` });

    function typePrice(text) {
        tick.onChange(true);
        onChange(text);
    }

    return (
        <Column gap="xs">
            <Row>
                <Chip
                    role="checkbox"
                    icon="add"
                    title={`${name} · ${durationWords(durationMin)}`}
                    isOn={tick.value}
                    style={styles.service}
                    onPress={() => tick.onChange(!tick.value)}
                />
                <View style={styles.price}>
                    <PillInput
                        ref={ref}
                        label={`Preço de ${name} (R$)`}
                        value={value}
                        inputMode="decimal"
                        selectTextOnFocus
                        isInvalid={Boolean(tick.value && error)}
                        style={styles.amount}
                        onChangeText={typePrice}
                        onBlur={onBlur}
                    />
                </View>
            </Row>
            {tick.value && error && (
                <Note color={colors.danger} role="alert" aria-live="polite">
                    {error.message}
                </Note>
            )}
        </Column>
    );
}

/** The common services, each with its price beside it. Typing a price ticks its service. */
export default function CommonServicesField() {
    return (
        <FieldFrame
            label="Marque seus serviços (preços em R$)"
            hint="Outros serviços e durações ficam no menu, em Serviços."
        >
            {COMMON_SERVICES.map(({ id, name, durationMin }, index) => (
                <ServiceRow key={id} path={`services.${index}`} name={name} durationMin={durationMin} />
            ))}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    service: { flex: 1, alignSelf: "stretch", justifyContent: "flex-start" },
    price: { width: 112 },
    amount: { textAlign: "right" },
});
