import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { startCrashReports } from "@/lib/crashReports";

startCrashReports();
registerRootComponent(App);
