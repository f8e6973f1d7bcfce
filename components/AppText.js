import { Children } from "react";
import { StyleSheet, Text } from "react-native";
import { colors, inks, textStyles } from "../theme";
import { unbroken } from "./unbroken";

const HEADINGS = ["hero", "title", "heading"];

export default function AppText({
    variant = "body",
    color = colors.text,
    centered,
    style,
    children,
    ...props
}) {
    return (
        <Text
            role={HEADINGS.includes(variant) ? "heading" : undefined}
            maxFontSizeMultiplier={2}
            style={[textStyles[variant], inks[color], centered && styles.centered, style]}
            {...props}
        >
            {Children.map(children, (child) => (typeof child === "string" ? unbroken(child) : child))}
        </Text>
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: "center" },
});
