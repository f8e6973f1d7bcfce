import { Text } from "react-native";
import { colors, textStyles } from "../theme";

const HEADINGS = ["hero", "title", "heading"];

export default function AppText({ variant = "body", color = colors.text, centered, style, ...props }) {
    return (
        <Text
            role={HEADINGS.includes(variant) ? "heading" : undefined}
            maxFontSizeMultiplier={2}
            style={[textStyles[variant], { color }, centered && { textAlign: "center" }, style]}
            {...props}
        />
    );
}
