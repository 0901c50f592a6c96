import { useTranslation } from "react-i18next";

import Pill from "@/components/common/Pill";
import { useServiceState } from "@/hooks/useServices";

export default function ShouldersPill() {
  const { t } = useTranslation();
  const shouldersDetected = useServiceState("sensor", (sensor) => sensor.shouldersDetected);

  return (
    <Pill
      tone="neutral"
      icon={shouldersDetected ? "checkmark-circle" : "ellipse-outline"}
      label={t(shouldersDetected ? "sensor.shouldersInView" : "sensor.shouldersOutOfView")}
    />
  );
}
