import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import Pill from "@/components/common/Pill";
import RowGroup from "@/components/common/RowGroup";
import { useServices, useServiceState } from "@/hooks/useServices";
import { joinLabel } from "@/utils/joinLabel";

/** Every way in which data can leave the app, under the current settings. */
export default function OutgoingDataRows() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { syncEnabled, healthEnabled } = useServiceState("settings");
  const hasCloudCopy = useServiceState("sync", (state) => state.hasCloudCopy);
  const syncOffKey = hasCloudCopy ? "offWithCopy" : "off";

  return (
    <RowGroup>
      <SettingRow
        icon="cloud-outline"
        title={t("sync.title")}
        subtitle={t(`privacy.leaves.sync.${syncEnabled ? sync.provider : syncOffKey}`)}
        isOn={syncEnabled}
      />
      <SettingRow
        icon="heart-outline"
        title={t("privacy.leaves.health.title")}
        subtitle={t(`privacy.leaves.health.${healthEnabled ? "on" : "off"}`)}
        isOn={healthEnabled}
      />
      <ListRow
        icon="share-outline"
        title={t("privacy.leaves.exports.title")}
        subtitle={t("privacy.leaves.exports.body")}
      />
      <ListRow
        icon="card-outline"
        title={t("privacy.leaves.purchases.title")}
        subtitle={t("privacy.leaves.purchases.body")}
      />
    </RowGroup>
  );
}

function SettingRow({ isOn, ...rowProps }) {
  const { t } = useTranslation();
  const stateLabel = t(isOn ? "privacy.on" : "privacy.off");

  return (
    <ListRow
      {...rowProps}
      aria-label={joinLabel(rowProps.title, stateLabel, rowProps.subtitle)}
      accessory={<Pill label={stateLabel} tone={isOn ? "info" : "neutral"} />}
    />
  );
}
