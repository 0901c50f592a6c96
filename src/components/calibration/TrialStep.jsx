import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/common/Button";
import Message from "@/components/common/Message";
import ScreenLayout from "@/components/common/ScreenLayout";
import LiveFigure from "@/components/figure/LiveFigure";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLiveOffset } from "@/hooks/useLiveOffset";
import { useServices, useServiceState } from "@/hooks/useServices";
import { stageStyles } from "@/styles/stage.styles";
import { goBack } from "@/utils/navigation";

import ThresholdSlider from "./ThresholdSlider";

export default function TrialStep({ header }) {
  const { t } = useTranslation();
  const { calibrationFlow } = useServices();
  const { mode, thresholdDeg, isDrifting } = useServiceState("calibrationFlow");
  const isSilent = useServiceState("sensor", (sensor) => sensor.signal === "silent");
  const offsetDeg = useLiveOffset(calibrationFlow.offsetStore);
  const size = useIllustrationSize({ maxSize: 300, reservedHeight: 530 });
  const livePosture = isDrifting ? "drifting" : "tall";
  const posture = isSilent ? "paused" : livePosture;
  const title = t(
    posture === "drifting" ? "calibration.trial.drifting" : "calibration.trial.title",
  );
  useAnnouncement(title);

  function saveCalibration() {
    if (calibrationFlow.save()) goBack();
  }

  return (
    <ScreenLayout
      background="card"
      header={header}
      footer={<Button label={t("calibration.trial.save")} onPress={saveCalibration} />}
    >
      <View style={stageStyles.stage}>
        <LiveFigure
          size={size}
          offsetDeg={offsetDeg}
          posture={posture}
          thresholdDeg={thresholdDeg}
          hasEarbud={mode === "earbud"}
        />
        <Message
          title={title}
          titleColor={posture === "drifting" ? "driftText" : "text"}
          body={t(isSilent ? "session.noReading" : "calibration.trial.body")}
        />
        <ThresholdSlider
          label={t("calibration.threshold.label")}
          value={thresholdDeg}
          onChange={calibrationFlow.setThreshold}
        />
      </View>
    </ScreenLayout>
  );
}
