import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAppState } from "@/adapters/appState";
import { createCuePlayer } from "@/adapters/cuePlayer";
import { createSystem } from "@/adapters/system";
import { createServices } from "@/services/createServices";

import { createAutoSlump } from "./autoSlump";
import { createFakeAdapters } from "./createFakeAdapters";
import { createFakeBilling } from "./fakeBilling";
import { createFakeStorage } from "./fakeStorage";
import { createFakeSystem } from "./fakeSystem";

/** Builds the app on fakes, except for real sound, storage and locale, and `adapterOverrides`. */
export function createDevApp(adapterOverrides) {
  const { appVersion, createId, openUrl, getLocalePreferences } = createSystem();
  const adapters = createFakeAdapters({
    billing: createFakeBilling({ storage: AsyncStorage }),
    cuePlayer: createCuePlayer(),
    storage: createFakeStorage(AsyncStorage),
    system: { ...createFakeSystem(getLocalePreferences()), appVersion, createId, openUrl },
    ...adapterOverrides,
  });
  createAppState().on("foreground", adapters.appState.enterForeground);

  const services = createServices(adapters);
  return { adapters, services, autoSlump: createAutoSlump(adapters.headMotion, services.session) };
}
