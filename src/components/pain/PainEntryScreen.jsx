import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useId } from "react";
import { useTranslation } from "react-i18next";

import ErrorState from "@/components/common/ErrorState";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import Skeleton from "@/components/common/Skeleton";
import { useServices } from "@/hooks/useServices";

import PainEntryForm from "./PainEntryForm";

/** Edits the entry that the parameters `id` and `localDate` name, or else adds one. */
export default function PainEntryScreen() {
  const { id, localDate } = useLocalSearchParams();
  return id && localDate ? (
    <StoredEntry key={id} id={id} localDate={localDate} />
  ) : (
    <PainEntryForm />
  );
}

function StoredEntry({ id, localDate }) {
  const { t } = useTranslation();
  const { painLog } = useServices();
  const visitId = useId();
  const query = useQuery({
    queryKey: ["painEntry", id, localDate, visitId],
    queryFn: () => painLog.findEntry({ id, localDate }),
    // The entry is read once a visit: a later read that finds nothing would unmount the form.
    enabled: ({ state }) => !state.data,
    gcTime: 0,
  });

  if (query.data) return <PainEntryForm entry={query.data} />;

  return (
    <ScreenLayout
      background="card"
      header={<NavigationHeader isModal title={t("pain.form.editTitle")} />}
    >
      {query.isPending && <Skeleton heights={[132, 180, 140]} />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && <ErrorState messageKey="pain.missing" />}
    </ScreenLayout>
  );
}
