import { Redirect } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import NavigationHeader from "@/components/common/NavigationHeader";
import Typography from "@/components/common/Typography";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices, useServiceState } from "@/hooks/useServices";
import { goBack } from "@/utils/navigation";

import CaptureStep from "./CaptureStep";
import SetupStep from "./SetupStep";
import TrialStep from "./TrialStep";

const STEP_COMPONENTS = { setup: SetupStep, capture: CaptureStep, trial: TrialStep };
const STEP_NAMES = Object.keys(STEP_COMPONENTS);

export default function CalibrationScreen() {
  // A running session holds the sensor, and has its own Recalibrate button.
  const isSessionActive = useServiceState("session", (session) => session.isActive);
  return isSessionActive ? <Redirect href="/session" /> : <CalibrationFlow />;
}

function CalibrationFlow() {
  const { t } = useTranslation();
  const { calibrationFlow, settings } = useServices();
  const step = useServiceState("calibrationFlow", (flow) => flow.step);
  const returnToSetup = step === "setup" ? null : calibrationFlow.returnToSetup;
  useBackButton(returnToSetup);

  useEffect(() => {
    calibrationFlow.open(settings.store.getState().defaultMode);
    return calibrationFlow.close;
  }, [calibrationFlow, settings]);

  if (step === null) return null;

  const Step = STEP_COMPONENTS[step];
  const progress = { step: STEP_NAMES.indexOf(step) + 1, total: STEP_NAMES.length };

  return (
    <Step
      header={
        <NavigationHeader title={t("calibration.title")} onBack={returnToSetup ?? goBack}>
          <Typography preset="caption" color="textSecondary">
            {t("steps.progress", progress)}
          </Typography>
        </NavigationHeader>
      }
    />
  );
}
