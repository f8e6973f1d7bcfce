import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, fonts, size, space } from "../../theme";
import Pill from "./Pill";

export default function PillInput({ label, icon, isInvalid, trailing, onBlur, style, ...props }) {
    const [isFocused, setFocused] = useState(false);
    return (
        <Pill icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
            <TextInput
                aria-label={label}
                aria-invalid={isInvalid}
                placeholderTextColor={colors.quiet}
                maxFontSizeMultiplier={2}
                onFocus={() => setFocused(true)}
                onBlur={() => {
                    setFocused(false);
                    onBlur?.();
                }}
                style={[styles.input, props.multiline && styles.multiline, style]}
                {...props}
            />
            {trailing}
        </Pill>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: size.control - 2,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.text,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: { minHeight: 90, paddingVertical: space.md, textAlignVertical: "top" },
});
