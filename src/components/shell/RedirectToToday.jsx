import { router, useFocusEffect } from "expo-router";

function returnToToday() {
  router.dismissTo("/");
}

/** Closes the route that renders it. `Redirect` would stack a second copy of the tabs. */
export default function RedirectToToday() {
  useFocusEffect(returnToToday);
  return null;
}
