import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";

/** Reopens the Session screen when a session ends elsewhere, so that its outcome is shown. */
export default function SessionEndRedirect() {
  const { session } = useServices();
  const isOnSessionScreen = usePathname() === "/session";

  useEffect(() => {
    if (isOnSessionScreen) return undefined;
    return session.store.subscribe(({ phase, savedSession }, previousView) => {
      const hasOutcome = previousView.phase === "ended" && phase !== "ended";
      // Away from its screen, only Delete all data ends a session with "user".
      if (hasOutcome && savedSession?.endReason !== "user") router.navigate("/session");
    });
  }, [session, isOnSessionScreen]);

  return null;
}
