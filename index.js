import { registerRootComponent } from "expo";

import { createAdapters } from "@/adapters/createAdapters";
import Root from "@/Root";
import { createServices } from "@/services/createServices";

// Created once and outside React, because a session outlives the screens on Android.
const services = createServices(createAdapters());

registerRootComponent(() => <Root services={services} />);
