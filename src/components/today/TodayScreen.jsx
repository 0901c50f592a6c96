import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import ErrorState from "@/components/common/ErrorState";
import ListRow from "@/components/common/ListRow";
import RowGroup from "@/components/common/RowGroup";
import ScreenLayout from "@/components/common/ScreenLayout";
import Skeleton from "@/components/common/Skeleton";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import PainLogRow from "@/components/pain/PainLogRow";
import SessionRow from "@/components/summary/SessionRow";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useServices, useServiceState, useToday } from "@/hooks/useServices";
import { useColors } from "@/styles/theme";

import ActiveSessionRow from "./ActiveSessionRow";
import TodayActions from "./TodayActions";
import TodayHero from "./TodayHero";
import WeekCard from "./WeekCard";

const WEEK_DAY_COUNT = 7;

export default function TodayScreen() {
  const isCalibrated = useServiceState("calibrations", ({ current }) => current.length > 0);

  return (
    <ScreenLayout footer={<TodayActions />}>
      {isCalibrated ? <TodayOverview /> : <CalibrationPrompt />}
    </ScreenLayout>
  );
}

function TodayOverview() {
  const { t } = useTranslation();
  const { history } = useServices();
  const today = useToday();
  const isSessionActive = useServiceState("session", (session) => session.isActive);
  const query = useQuery({
    queryKey: ["week", today],
    queryFn: () => history.listDailyTotals(today, WEEK_DAY_COUNT),
  });

  if (query.isPending) return <Skeleton heights={[172, 124, 66]} />;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;

  const todayTotal = query.data.at(-1);

  return (
    <>
      <TodayHero total={todayTotal} />
      <WeekCard totals={query.data} />
      <RowGroup>
        {isSessionActive && <ActiveSessionRow />}
        {!isSessionActive && todayTotal.sessions.length === 0 && (
          <ListRow
            icon="sunny-outline"
            title={t("today.empty.title")}
            subtitle={t("today.empty.body")}
          />
        )}
        {todayTotal.sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        <PainLogRow />
      </RowGroup>
    </>
  );
}

function CalibrationPrompt() {
  const { t } = useTranslation();
  const colors = useColors();
  const size = useIllustrationSize({ maxSize: 200, reservedHeight: 560 });

  return (
    <>
      <EmptyState
        illustration={<FigureIllustration size={size} backgroundColor={colors.card} />}
        title={t("today.uncalibrated.title")}
        body={t("today.uncalibrated.body")}
      />
      <RowGroup>
        <PainLogRow />
      </RowGroup>
    </>
  );
}
