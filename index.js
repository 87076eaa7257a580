import { registerRootComponent } from "expo";

import { Root } from "@/root";
import { createRuntime } from "@/runtime/create-runtime";
import { createServices } from "@/services/create-services";

const services = createServices();
const runtime = createRuntime(services);

// Android also runs this file without an Activity, and then no component mounts.
runtime.start().catch(services.reportError);

registerRootComponent(() => <Root runtime={runtime} />);
