import { StyleSheet } from "react-native";
import { radius } from "../theme";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function IconButton({ icon, count, style, ...props }) {
    return (
        <Tappable style={[styles.button, style]} {...props}>
            <Icon name={icon} />
            <CountBadge count={count} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: "center", borderRadius: radius.pill },
});
