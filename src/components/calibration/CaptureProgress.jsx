import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Easing } from "react-native-reanimated";

import Message from "@/components/common/Message";
import ProgressRing from "@/components/common/ProgressRing";
import Typography from "@/components/common/Typography";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import { CAPTURE_DURATION_SEC } from "@/domain/session/neutralCapture";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useFormatters } from "@/hooks/localeHooks";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { stageStyles } from "@/styles/stage.styles";

const ONE_SECOND_SWEEP = { duration: 1000, easing: Easing.linear };

/** The lead-in, the countdown or the failure of a neutral capture. */
export default function CaptureProgress({ capture, mode }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const size = useIllustrationSize({ maxSize: 300, reservedHeight: 390 });
  const { stage, cause, remainingSec } = capture;
  const hasFailed = stage === "failed";
  const messageKey = hasFailed ? `calibration.failed.${cause}` : `calibration.${stage}`;
  // The ring sweeps towards where it must be when the current second ends.
  const progress = stage === "capturing" ? 1 - (remainingSec - 1) / CAPTURE_DURATION_SEC : 0;
  useAnnouncement(t(`${messageKey}.title`));

  return (
    <View style={stageStyles.stage}>
      <ProgressRing
        size={size}
        strokeWidth={10}
        progress={progress}
        trackColor={hasFailed ? "track" : "primaryTint"}
        animation={ONE_SECOND_SWEEP}
      >
        <FigureIllustration
          size={size - 36}
          posture={hasFailed ? "paused" : "tall"}
          hasEarbud={mode === "earbud"}
        />
      </ProgressRing>
      <Message title={t(`${messageKey}.title`)} body={t(`${messageKey}.body`)} />
      {!hasFailed && (
        <Typography
          preset="figure"
          color={stage === "leadIn" ? "textSecondary" : "primary"}
          isTabular
        >
          {formatNumber(remainingSec)}
        </Typography>
      )}
    </View>
  );
}
