import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SwitchRow from "@/components/common/SwitchRow";
import { useServices, useServiceState } from "@/hooks/useServices";
import { createThemedStyles } from "@/styles/theme";

import DeleteCloudCopyRow from "./DeleteCloudCopyRow";
import SyncSetupSheet from "./SyncSetupSheet";
import SyncStatusCard from "./SyncStatusCard";

export default function SyncRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sync } = useServices();
  const isEnabled = useServiceState("settings", (settings) => settings.syncEnabled);
  const { status, hasCloudCopy, stopReason } = useServiceState("sync");
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const openSetup = () => setIsSetupOpen(true);

  function getSubtitle() {
    if (isEnabled) return t(`sync.${sync.provider}.location`);
    if (stopReason) return t(`sync.stopped.${stopReason}`);
    return t(hasCloudCopy ? "sync.offWithCopy" : "sync.off");
  }

  return (
    <>
      <SwitchRow
        icon="cloud-outline"
        tone={stopReason ? "warning" : "info"}
        title={t("sync.title")}
        subtitle={getSubtitle()}
        isOn={isEnabled}
        onChange={isEnabled ? sync.turnOff : openSetup}
      />
      {status !== "off" && <SyncStatusCard onChooseDirectory={openSetup} />}
      {hasCloudCopy && (
        <View style={styles.divided}>
          <DeleteCloudCopyRow />
        </View>
      )}
      <SyncSetupSheet isVisible={isSetupOpen} onClose={() => setIsSetupOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
