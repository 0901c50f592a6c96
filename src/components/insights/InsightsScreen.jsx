import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import ErrorState from "@/components/common/ErrorState";
import ScreenLayout from "@/components/common/ScreenLayout";
import Skeleton from "@/components/common/Skeleton";
import { getAllowedRange, hasRecords } from "@/domain/insights";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useIsPaid, useServices, useToday } from "@/hooks/useServices";

import InsightsIllustration from "./InsightsIllustration";
import PeriodOverview from "./PeriodOverview";
import RangeSwitch from "./RangeSwitch";

export default function InsightsScreen() {
  const params = useLocalSearchParams();
  const isPaid = useIsPaid();
  const allowedRange = getAllowedRange(params.range, isPaid);

  return (
    <ScreenLayout>
      <RangeSwitch selectedRange={allowedRange} onSelect={(range) => router.setParams({ range })} />
      <RangeContent range={allowedRange} />
    </ScreenLayout>
  );
}

function RangeContent({ range }) {
  const { insights } = useServices();
  const today = useToday();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ["insights", range, today],
    queryFn: () => insights.getSummary(range, today),
    placeholderData: keepPreviousData,
    // The tab stays mounted, and must not read two years again for each save on another screen.
    enabled: isFocused,
  });

  if (query.isPending) return <Skeleton heights={[88, 380, 78]} />;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!query.data.days.some(hasRecords)) return <EmptyPeriod />;
  return <PeriodOverview summary={query.data} />;
}

function EmptyPeriod() {
  const { t } = useTranslation();
  const size = useIllustrationSize({ maxSize: 200, reservedHeight: 440 });

  return (
    <EmptyState
      illustration={<InsightsIllustration size={size} />}
      title={t("insights.headlines.noData")}
      body={t("insights.empty.body")}
      action={{ label: t("insights.empty.action"), onPress: () => router.navigate("/") }}
    />
  );
}
