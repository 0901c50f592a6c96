import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import Icon from "@/components/common/Icon";
import ProgressBar from "@/components/common/ProgressBar";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { getLocalDate } from "@/domain/localDate";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useServiceState, useToday } from "@/hooks/useServices";
import { createThemedStyles, useColors } from "@/styles/theme";
import { joinLabel } from "@/utils/joinLabel";

const STATUS_APPEARANCES = {
  syncing: { icon: "cloud", color: "primary", isBusy: true },
  downloading: { icon: "cloud-download", color: "primary", isBusy: true },
  uploading: { icon: "cloud-upload", color: "primary", isBusy: true },
  upToDate: { icon: "checkmark-circle", color: "success" },
  offline: { icon: "cloud-offline", color: "textSecondary" },
  needsUpdate: { icon: "arrow-up-circle", color: "driftText" },
  notSignedIn: { icon: "person-circle", color: "driftText" },
  storageFull: { icon: "alert-circle", color: "driftText" },
  failed: { icon: "alert-circle", color: "driftText" },
  localOnly: { icon: "phone-portrait", color: "driftText", needsDirectory: true },
  directoryUnavailable: { icon: "folder-open", color: "driftText", needsDirectory: true },
};

/** Shows the state of sync. A press syncs now, or chooses a directory where that is the remedy. */
export default function SyncStatusCard({ onChooseDirectory }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { sync } = useServices();
  const { formatPercent, formatRelativeDate, formatTime } = useFormatters();
  const today = useToday();
  const { status, progress, recordCount, lastSyncedAt } = useServiceState("sync");
  const { icon, color, isBusy = false, needsDirectory } = STATUS_APPEARANCES[status];

  function getBodyValues() {
    if (status === "uploading") return { percent: formatPercent(progress * 100) };
    if (status !== "upToDate") return { recordCount };
    return {
      date: formatRelativeDate(getLocalDate(lastSyncedAt), today),
      time: formatTime(lastSyncedAt),
    };
  }

  const title = t(`sync.status.${status}.title`);
  const body = t(`sync.status.${status}.body`, getBodyValues());

  return (
    <Touchable
      aria-label={joinLabel(title, body, !isBusy && !needsDirectory && t("sync.syncNow"))}
      aria-busy={isBusy}
      style={styles.card}
      onPress={needsDirectory ? onChooseDirectory : sync.syncNow}
    >
      <View style={styles.row}>
        <Icon name={icon} size={22} color={color} />
        <View style={styles.text}>
          <Typography preset="captionStrong">{title}</Typography>
          <Typography preset="caption" color="textSecondary">
            {body}
          </Typography>
        </View>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name={needsDirectory ? "chevron-forward" : "sync"}
            size={18}
            color="textSecondary"
          />
        )}
      </View>
      {status === "uploading" && <ProgressBar label={title} progress={progress} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
}));
