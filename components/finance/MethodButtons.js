import { StyleSheet } from "react-native";
import { PAYMENT_METHODS } from "../../core/payments";
import Button from "../Button";
import Row from "../layout/Row";

export default function MethodButtons({ onChoose, disabled }) {
    return (
        <Row wrap>
            {Object.entries(PAYMENT_METHODS).map(([method, title]) => (
                <Button
                    key={method}
                    title={title}
                    disabled={disabled}
                    style={styles.method}
                    onPress={() => onChoose(method)}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    method: { flexGrow: 1, flexBasis: "40%" },
});
