import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./store/account/session";

startCrashReports();
registerRootComponent(App);
