import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import ScreenLayout from "@/components/common/ScreenLayout";
import { useServices, useServiceState } from "@/hooks/useServices";

import CaptureProgress from "./CaptureProgress";

export default function CaptureStep({ header }) {
  const { t } = useTranslation();
  const { calibrationFlow } = useServices();
  const { capture, mode } = useServiceState("calibrationFlow");

  const footer =
    capture.stage === "failed" ? (
      <Button label={t("common.tryAgain")} onPress={calibrationFlow.startCapture} />
    ) : (
      <Button
        variant="neutral"
        label={t("common.cancel")}
        onPress={calibrationFlow.returnToSetup}
      />
    );

  return (
    <ScreenLayout background="card" header={header} footer={footer}>
      <CaptureProgress capture={capture} mode={mode} />
    </ScreenLayout>
  );
}
