import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";
import { useServices, useServiceState } from "@/hooks/useServices";

import Banner from "./Banner";

/**
 * Shows the current notice and a failed write. Each screen has its own, because a native modal
 * would cover one at the root.
 */
export default function NoticeArea() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { notices, storageStatus } = useServices();
  const notice = useServiceState("notices", (state) => state.notice);
  const hasFailedWrite = useServiceState("storageStatus", (state) => state.hasFailedWrite);

  if (!isFocused || (!notice && !hasFailedWrite)) return null;

  return (
    <View style={styles.area}>
      {hasFailedWrite && (
        <Banner
          tone="error"
          message={t("storage.writeFailed")}
          action={{
            icon: "refresh",
            label: t("common.tryAgain"),
            onPress: storageStatus.retryWrites,
          }}
        />
      )}
      {notice && (
        <Banner
          tone={notice.tone}
          message={t(notice.messageKey, notice.values)}
          action={{ icon: "close", label: t("common.dismiss"), onPress: notices.dismiss }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
