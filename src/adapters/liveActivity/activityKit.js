import { createLiveActivity } from "expo-widgets";

import { ACTIVITY_THEME } from "./activityTheme";
import SessionActivity from "./SessionActivity";

const SESSION_URL = "aplomb://session";

export function createActivityKit() {
  const factory = createLiveActivity("SessionActivity", SessionActivity);
  const getProps = (content) => ({ ...content, theme: ACTIVITY_THEME });

  // The system's list is used, not the result of `start`: it omits an activity that the user has
  // dismissed, and includes those of an earlier process.
  return {
    isSupported: true,
    async start(content, staleDate) {
      factory.start(getProps(content), SESSION_URL, staleDate);
    },
    async update(content, staleDate) {
      const props = getProps(content);
      await Promise.all(
        factory.getInstances().map((activity) => activity.update(props, staleDate)),
      );
    },
    async endAll() {
      await Promise.all(factory.getInstances().map((activity) => activity.end("immediate")));
    },
  };
}
