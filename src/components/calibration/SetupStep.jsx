import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "@/components/common/Button";
import Message from "@/components/common/Message";
import ScreenLayout from "@/components/common/ScreenLayout";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import PhoneStandIllustration from "@/components/illustrations/PhoneStandIllustration";
import CameraNotes from "@/components/sensor/CameraNotes";
import ModeSwitch from "@/components/sensor/ModeSwitch";
import SensorIssue from "@/components/sensor/SensorIssue";
import SensorIssueActions from "@/components/sensor/SensorIssueActions";
import ShouldersPill from "@/components/sensor/ShouldersPill";
import SignalPill from "@/components/sensor/SignalPill";
import { SPACING } from "@/constants/sizes";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useSensorIssue } from "@/hooks/useSensorIssue";
import { useServices, useServiceState } from "@/hooks/useServices";
import { stageStyles } from "@/styles/stage.styles";

export default function SetupStep({ header }) {
  const { t } = useTranslation();
  const { calibrationFlow } = useServices();
  const mode = useServiceState("calibrationFlow", (flow) => flow.mode);
  const { signal, hint } = useServiceState("sensor");
  const isReceiving = signal === "receiving";
  const issue = useSensorIssue(mode);

  const footer = issue ? (
    <SensorIssueActions issue={issue} mode={mode} onSwitchMode={calibrationFlow.open} />
  ) : (
    <>
      <View style={styles.pills}>
        <SignalPill mode={mode} />
        {mode === "camera" && isReceiving && !hint && <ShouldersPill />}
      </View>
      <Button
        label={t("calibration.setup.start")}
        isDisabled={!isReceiving}
        onPress={calibrationFlow.startCapture}
      />
    </>
  );

  return (
    <ScreenLayout background="card" header={header} footer={footer}>
      <ModeSwitch mode={mode} onSelect={calibrationFlow.open} />
      {issue ? <SensorIssue issue={issue} /> : <Instructions mode={mode} />}
    </ScreenLayout>
  );
}

function Instructions({ mode }) {
  const { t } = useTranslation();
  const size = useIllustrationSize({ maxSize: 248, reservedHeight: 550 });
  const isDesk = mode === "camera";
  const Illustration = isDesk ? PhoneStandIllustration : FigureIllustration;

  return (
    <View style={stageStyles.stage}>
      <Illustration size={size} />
      <Message
        title={t(`calibration.setup.${mode}.title`)}
        body={t(`calibration.setup.${mode}.body`)}
      />
      {isDesk && <CameraNotes />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
});
