import { useTranslation } from "react-i18next";

import Pill from "@/components/common/Pill";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServiceState } from "@/hooks/useServices";

/** Says in words what the sensor of `mode` sees, since the camera has no preview. */
export default function SignalPill({ mode }) {
  const { t } = useTranslation();
  const { signal, hint } = useServiceState("sensor");

  let pill = {
    tone: "neutral",
    icon: "ellipsis-horizontal",
    label: t(`sensor.connecting.${mode}`),
  };
  if (hint) {
    pill = { tone: "warning", icon: "alert-circle", label: t(`sensor.hints.${hint}`) };
  } else if (signal === "receiving") {
    pill = { tone: "success", icon: "checkmark-circle", label: t(`sensor.receiving.${mode}`) };
  }
  useAnnouncement(pill.label);

  return <Pill {...pill} />;
}
