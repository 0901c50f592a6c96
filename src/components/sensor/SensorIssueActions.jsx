import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import { useServices, useServiceState } from "@/hooks/useServices";

/** The remedy for `issue`, and a switch from `mode` to the other mode if this phone has it. */
export default function SensorIssueActions({ issue, mode, onSwitchMode }) {
  const { t } = useTranslation();
  const { sensor, system } = useServices();
  const isEarbudSupported = useServiceState("sensor", (state) => state.isEarbudSupported);
  const otherMode = mode === "earbud" ? "camera" : "earbud";

  const openSettings = { label: t("common.openSettings"), onPress: system.openSettings };
  const retry = { label: t("common.tryAgain"), onPress: sensor.retryStart };
  const requestCamera = { label: t("common.continue"), onPress: sensor.requestCameraPermission };
  const canSwitchMode = onSwitchMode && (otherMode === "camera" || isEarbudSupported);
  const switchMode = canSwitchMode && {
    label: t(`sensor.switchTo.${otherMode}`),
    onPress: () => onSwitchMode(otherMode),
  };

  const actionsByIssue = {
    noEarbuds: { secondary: switchMode },
    unsupported: { primary: switchMode, secondary: retry },
    motionDenied: { primary: openSettings, secondary: switchMode },
    cameraPrompt: { primary: requestCamera },
    cameraDenied: { primary: openSettings, secondary: switchMode },
    noCamera: { primary: switchMode, secondary: retry },
    cameraBusy: { primary: retry, secondary: switchMode },
    modelFailed: { primary: retry, secondary: switchMode },
  };
  const { primary, secondary } = actionsByIssue[issue];

  return (
    <>
      {secondary && <Button variant="secondary" {...secondary} />}
      {primary && <Button {...primary} />}
    </>
  );
}
