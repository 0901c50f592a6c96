import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import ErrorState from "@/components/common/ErrorState";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import Skeleton from "@/components/common/Skeleton";
import Typography from "@/components/common/Typography";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useToday } from "@/hooks/useServices";
import { goBack } from "@/utils/navigation";

import SummaryContent from "./SummaryContent";

export default function SummaryScreen() {
  const { t } = useTranslation();
  const { id, localDate } = useLocalSearchParams();
  const { history } = useServices();
  const query = useQuery({
    queryKey: ["session", id, localDate],
    queryFn: () => history.findSession({ id, localDate }),
  });
  const record = query.data;

  return (
    <ScreenLayout
      header={
        <NavigationHeader isModal>
          {record && <SessionDate session={record.session} />}
        </NavigationHeader>
      }
      footer={
        <>
          {record && (
            <Button
              variant="secondary"
              label={t("summary.logPain")}
              onPress={() => router.navigate("/pain/entry")}
            />
          )}
          <Button label={t("common.done")} onPress={goBack} />
        </>
      }
    >
      {query.isPending && <Skeleton heights={[280, 80, 108]} />}
      {query.isLoadingError && <ErrorState onRetry={query.refetch} />}
      {record === null && <ErrorState messageKey="summary.missing" />}
      {record && <SummaryContent {...record} />}
    </ScreenLayout>
  );
}

function SessionDate({ session }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, joinDetails } = useFormatters();
  const today = useToday();

  return (
    <Typography preset="caption" color="textSecondary">
      {joinDetails(
        t(`modes.${session.mode}.name`),
        formatRelativeDate(session.localDate, today),
        formatTime(session.startedAt),
      )}
    </Typography>
  );
}
