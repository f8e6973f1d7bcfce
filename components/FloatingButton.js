import { StyleSheet } from "react-native";
import { shadow, space } from "../theme";
import Button from "./Button";

/** Adds to the list under it. */
export default function FloatingButton(props) {
    return <Button kind="primary" icon="add" style={styles.floating} {...props} />;
}

const styles = StyleSheet.create({
    floating: { position: "absolute", right: space.lg, bottom: space.lg, ...shadow.raised },
});
