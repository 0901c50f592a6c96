import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import SwitchRow from "@/components/common/SwitchRow";
import { useServices, useServiceState } from "@/hooks/useServices";

export default function HealthRow() {
  const { t } = useTranslation();
  const { health } = useServices();
  const isEnabled = useServiceState("settings", (settings) => settings.healthEnabled);
  const { availability, isRequesting, isDenied, pendingCount } = useServiceState("health");

  function getSubtitle() {
    if (availability !== "available") return t(`health.${availability}`);
    if (isDenied) return t(`health.denied.${health.provider}`);
    if (pendingCount > 0) return t("health.pending", { count: pendingCount });
    return t(isEnabled ? `health.enabled.${health.provider}` : "health.summary");
  }

  const rowProps = { icon: "heart-outline", title: t("health.title"), subtitle: getSubtitle() };
  if (availability === "unavailable" && !isEnabled) return <ListRow {...rowProps} tone="neutral" />;
  if (availability === "installRequired" && !isEnabled) {
    return <ListRow {...rowProps} onPress={health.enableLogging} />;
  }

  return (
    <SwitchRow
      {...rowProps}
      tone={isDenied || pendingCount > 0 ? "warning" : "info"}
      isOn={isEnabled || isRequesting}
      aria-busy={isRequesting}
      onChange={isEnabled ? health.disableLogging : health.enableLogging}
    />
  );
}
