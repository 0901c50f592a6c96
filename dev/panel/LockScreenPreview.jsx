import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ACTIVITY_THEME as theme } from "@/adapters/liveActivity/activityTheme";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";

const POSTURE_ICONS = {
  tall: "arrow-up",
  drifting: "arrow-down-right-box",
  paused: "pause",
  unknown: "headset",
};

/** Approximates the SwiftUI banner in src/adapters/liveActivity/SessionActivity.jsx. */
export default function LockScreenPreview({ content, staleDate }) {
  const { formatClock } = useFormatters();
  const nowMs = useCurrentTimeMs();
  const status = nowMs >= staleDate ? content.stale : content.current;
  const { color, tint } = theme.postures[status.posture];
  const elapsedText =
    content.timerStartMs === null
      ? status.elapsedText
      : formatClock(Math.max(0, nowMs - content.timerStartMs) / 1000);

  return (
    <View style={styles.banner}>
      <View style={styles.header}>
        <View style={[styles.chip, { backgroundColor: tint }]}>
          <Ionicons name={POSTURE_ICONS[status.posture]} size={20} color={color} />
        </View>
        <View style={styles.fill}>
          <View style={styles.titleRow}>
            <BannerText preset="heading" color={color} text={status.title} />
            <BannerText preset="control" color={theme.brand} text={content.appName} />
          </View>
          <BannerText text={status.detail} />
        </View>
      </View>
      <View style={styles.times}>
        <View style={styles.fill}>
          <BannerText preset="title" color={theme.text} text={content.heldTallText} />
          <BannerText text={status.heldTallLabel} />
        </View>
        <View style={styles.elapsed}>
          <BannerText preset="heading" color={theme.text} text={elapsedText} />
          <BannerText text={content.elapsedLabel} />
        </View>
      </View>
    </View>
  );
}

function BannerText({ text, preset = "caption", color = theme.textSecondary }) {
  return (
    <Typography isTabular preset={preset} style={{ color }}>
      {text}
    </Typography>
  );
}

function useCurrentTimeMs() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

const styles = StyleSheet.create({
  banner: {
    width: "100%",
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: theme.background,
  },
  header: { flexDirection: "row", gap: SPACING.md },
  chip: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  titleRow: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  fill: { flex: 1 },
  times: { flexDirection: "row", alignItems: "flex-end" },
  elapsed: { alignItems: "flex-end" },
});
