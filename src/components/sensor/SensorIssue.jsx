import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconIllustration from "@/components/common/IconIllustration";
import Message from "@/components/common/Message";
import EarbudsIllustration from "@/components/illustrations/EarbudsIllustration";
import PhoneStandIllustration from "@/components/illustrations/PhoneStandIllustration";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { stageStyles } from "@/styles/stage.styles";

import CameraNotes from "./CameraNotes";

const ISSUE_ILLUSTRATIONS = {
  noEarbuds: EarbudsIllustration,
  cameraPrompt: PhoneStandIllustration,
};

const ISSUE_ICONS = {
  unsupported: "headset-outline",
  motionDenied: "lock-closed-outline",
  cameraDenied: "lock-closed-outline",
  noCamera: "videocam-off-outline",
  cameraBusy: "hourglass-outline",
  modelFailed: "alert-circle-outline",
};

export default function SensorIssue({ issue }) {
  const { t } = useTranslation();
  const size = useIllustrationSize({ maxSize: 232, reservedHeight: 520 });
  const title = t(`sensor.issues.${issue}.title`);
  const Illustration = ISSUE_ILLUSTRATIONS[issue];
  useAnnouncement(title);

  return (
    <View style={stageStyles.stage}>
      {Illustration ? (
        <Illustration size={size} />
      ) : (
        <IconIllustration icon={ISSUE_ICONS[issue]} tone="warning" size={size - 52} />
      )}
      <Message title={title} body={t(`sensor.issues.${issue}.body`)} />
      {issue === "cameraPrompt" && <CameraNotes />}
    </View>
  );
}
