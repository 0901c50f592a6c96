import { Redirect } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import CaptureProgress from "@/components/calibration/CaptureProgress";
import ErrorState from "@/components/common/ErrorState";
import Footnote from "@/components/common/Footnote";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import SensorIssue from "@/components/sensor/SensorIssue";
import RedirectToToday from "@/components/shell/RedirectToToday";
import { useSensorIssue } from "@/hooks/useSensorIssue";
import { useServices, useServiceState } from "@/hooks/useServices";
import { getSummaryPath } from "@/utils/navigation";

import SessionActions from "./SessionActions";
import SessionHeader from "./SessionHeader";
import SessionStage from "./SessionStage";

export default function SessionScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const view = useServiceState("session");
  const issue = useSensorIssue(view.mode);

  // Leaving the screen cancels the first neutral check. A session that has begun keeps running.
  useEffect(
    () => () => {
      if (!session.store.getState().hasStarted) session.stop();
    },
    [session],
  );

  if (view.phase === "idle") return <RedirectToToday />;
  if (view.phase === "saved") return <Redirect href={getSummaryPath(view.savedSession)} />;
  if (view.phase === "saveFailed") {
    return (
      <ScreenLayout background="card" header={<NavigationHeader isModal />}>
        <ErrorState messageKey="session.saveFailed" onRetry={session.retrySave} />
      </ScreenLayout>
    );
  }

  let content = <SessionStage view={view} issue={issue} />;
  if (view.capture) content = <CaptureProgress capture={view.capture} mode={view.mode} />;
  else if (issue && !view.hasStarted) content = <SensorIssue issue={issue} />;

  return (
    <ScreenLayout
      background="card"
      header={<SessionHeader view={view} />}
      footer={
        <>
          {view.mode === "camera" && (
            <Footnote icon="eye-off-outline" text={t("sensor.cameraPrivacy")} isCentered />
          )}
          <SessionActions view={view} issue={issue} />
        </>
      }
    >
      {content}
    </ScreenLayout>
  );
}
