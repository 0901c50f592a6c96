import { useTranslation } from "react-i18next";

import SegmentedControl from "@/components/common/SegmentedControl";
import { getAllowedRange, RANGES } from "@/domain/insights";
import { useIsPaid } from "@/hooks/useServices";
import { openPaywall } from "@/utils/navigation";

/** Chooses 2W, Month or Year. A locked range opens the Paywall instead of calling `onSelect`. */
export default function RangeSwitch({ selectedRange, onSelect }) {
  const { t } = useTranslation();
  const isPaid = useIsPaid();
  const isLocked = (range) => getAllowedRange(range, isPaid) !== range;

  return (
    <SegmentedControl
      label={t("insights.rangeLabel")}
      options={RANGES.map((range) => ({
        value: range,
        label: t(`insights.ranges.${range}`),
        isLocked: isLocked(range),
      }))}
      selectedValue={selectedRange}
      onSelect={(range) => (isLocked(range) ? openPaywall(range) : onSelect(range))}
    />
  );
}
