import { Stack } from "expo-router";

import SessionEndRedirect from "@/components/session/SessionEndRedirect";
import AppShell from "@/components/shell/AppShell";
import { useServiceState } from "@/hooks/useServices";

export { default as ErrorBoundary } from "@/components/shell/CrashScreen";

// A deep link opens over the tabs, so that there is always a screen to go back to.
export const unstable_settings = { anchor: "(tabs)" };

// Not a native modal: on iOS, that conflicts with the Modal of sheets and dialogs.
const MODAL_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false };
// From iOS 26 a swipe anywhere goes back, which would take over a slider's drag.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export default function RootLayout() {
  const onboardingDone = useServiceState("settings", (settings) => settings.onboardingDone);

  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" options={{ animation: "none" }} />
        </Stack.Protected>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="session" options={MODAL_OPTIONS} />
          <Stack.Screen name="summary/[localDate]/[id]" options={MODAL_OPTIONS} />
          <Stack.Screen name="pain/index" />
          <Stack.Screen name="pain/entry" options={MODAL_OPTIONS} />
          <Stack.Screen name="article/[id]" />
          <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
          <Stack.Screen name="export" />
          <Stack.Screen name="about" />
          <Stack.Screen name="[...unknown]" />
        </Stack.Protected>
        <Stack.Screen name="calibrate" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="privacy" options={MODAL_OPTIONS} />
        <Stack.Screen name="terms" options={MODAL_OPTIONS} />
      </Stack>
      <SessionEndRedirect />
    </AppShell>
  );
}
