import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./store/session";

startCrashReports();
registerRootComponent(App);
