import { useEffect, useRef, useState } from "react";
import { Modalize } from "react-native-modalize";
import Scrim from "./Scrim";

/** The panel that rises over the app, and that she can drag down. */
export default function SheetPanel({ topOffset, riseMs, style, onClosed, children }) {
    const modal = useRef(null);
    const [isLeaving, setLeaving] = useState(false);
    useEffect(() => modal.current.open(), []);
    return (
        <>
            <Scrim isLeaving={isLeaving} fadeMs={riseMs} onPress={() => modal.current.close()} />
            <Modalize
                ref={modal}
                adjustToContentHeight
                avoidKeyboardLikeIOS
                disableScrollIfPossible={false}
                modalTopOffset={topOffset}
                modalStyle={style}
                withOverlay={false}
                openAnimationConfig={{ timing: { duration: riseMs } }}
                scrollViewProps={{ keyboardShouldPersistTaps: "handled" }}
                onClose={() => setLeaving(true)}
                onClosed={onClosed}
            >
                {children}
            </Modalize>
        </>
    );
}
