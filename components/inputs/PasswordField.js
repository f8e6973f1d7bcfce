import { useState } from "react";
import IconButton from "../IconButton";
import TextField from "./TextField";

export default function PasswordField({ isNew, ...props }) {
    const [isShown, setShown] = useState(false);
    return (
        <TextField
            name="password"
            label="Senha"
            icon="lock-closed-outline"
            hint={isNew && "Pelo menos 8 caracteres."}
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? "new-password" : "current-password"}
            trailing={
                <IconButton
                    icon={isShown ? "eye-off-outline" : "eye-outline"}
                    label={isShown ? "Esconder senha" : "Mostrar senha"}
                    onPress={() => setShown(!isShown)}
                />
            }
            {...props}
        />
    );
}
