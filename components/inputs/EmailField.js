import TextField from "./TextField";

export default function EmailField() {
    return (
        <TextField
            name="email"
            label="E-mail"
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
        />
    );
}
