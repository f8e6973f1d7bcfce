import { useEffect, useState } from "react";
import Button from "../Button";
import SheetFrame from "./SheetFrame";

/** The options rise under her thumb, so they wait out the second half of a double tap. */
const WAKE_MS = 350;

export default function ChoiceSheet({ options, ...frame }) {
    const [isAwake, setAwake] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setAwake(true), WAKE_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <SheetFrame {...frame}>
            {options.map(({ label, value, kind }, index) => (
                <Button
                    key={index}
                    title={label}
                    kind={kind}
                    disabled={!isAwake}
                    onPress={() => frame.answer(value)}
                />
            ))}
        </SheetFrame>
    );
}
