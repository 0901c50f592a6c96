import { StyleSheet, View } from "react-native";

import Banner from "@/components/common/Banner";
import Message from "@/components/common/Message";
import LiveFigure from "@/components/figure/LiveFigure";
import SignalPill from "@/components/sensor/SignalPill";
import { SPACING } from "@/constants/sizes";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLiveOffset } from "@/hooks/useLiveOffset";
import { useServices } from "@/hooks/useServices";
import { stageStyles } from "@/styles/stage.styles";

import SessionTimer from "./SessionTimer";
import { useSessionStatus } from "./useSessionStatus";

/** The figure, the status in words and the timers. */
export default function SessionStage({ view, issue }) {
  const { session } = useServices();
  const offsetDeg = useLiveOffset(session.offsetStore);
  const { posture, title, body, bannerMessage } = useSessionStatus(view, issue);
  const isDesk = view.mode === "camera";
  const size = useIllustrationSize({
    maxSize: 328,
    reservedHeight: 516 + (isDesk ? 30 : 0) + (bannerMessage ? 60 : 0),
  });
  useAnnouncement(bannerMessage ? null : title);

  return (
    <View style={[stageStyles.stage, styles.stage]}>
      {bannerMessage && (
        <Banner
          tone="warning"
          message={bannerMessage}
          announcement={`${title}. ${bannerMessage}`}
        />
      )}
      <LiveFigure
        size={size}
        offsetDeg={offsetDeg}
        posture={posture}
        thresholdDeg={view.thresholdDeg}
        hasEarbud={!isDesk}
      />
      <Message title={title} body={body} titleColor={view.isDrifting ? "driftText" : "text"} />
      {view.phase === "neutralCheck" ? (
        <SignalPill mode={view.mode} />
      ) : (
        <SessionTimer view={view} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { gap: SPACING.md } });
