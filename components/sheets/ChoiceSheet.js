import Button from "../Button";
import SheetFrame from "./SheetFrame";

export default function ChoiceSheet({ options, ...frame }) {
    return (
        <SheetFrame {...frame}>
            {options.map(({ label, value, kind }, index) => (
                <Button key={index} title={label} kind={kind} onPress={() => frame.answer(value)} />
            ))}
        </SheetFrame>
    );
}
