import { Component } from "react";
import { reportFailure } from "../../store/account/session";
import { dismissSheets } from "../../store/runtime/sheets";
import BlockedScreen from "./BlockedScreen";

export default class CrashBoundary extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    componentDidCatch(error) {
        dismissSheets();
        reportFailure(error);
    }

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <BlockedScreen
                reason="Algo deu errado. O que você já salvou continua guardado."
                onRetry={() => this.setState({ hasCrashed: false })}
            />
        );
    }
}
