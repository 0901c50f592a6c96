import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import ErrorState from "@/components/common/ErrorState";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import Skeleton from "@/components/common/Skeleton";
import NotebookIllustration from "@/components/illustrations/NotebookIllustration";
import { useIllustrationSize } from "@/hooks/layoutHooks";

import PainEntryList from "./PainEntryList";
import { usePainLogPages } from "./usePainLogPages";

export default function PainLogScreen() {
  const { t } = useTranslation();
  const illustrationSize = useIllustrationSize({ maxSize: 220, reservedHeight: 400 });
  const { query, days, markEndReached } = usePainLogPages();
  const hasEntries = days.length > 0;

  return (
    <ScreenLayout
      isScrollable={!hasEntries}
      header={<NavigationHeader title={t("pain.title")} />}
      footer={
        <Button icon="add" label={t("pain.add")} onPress={() => router.navigate("/pain/entry")} />
      }
    >
      {query.isPending && <Skeleton heights={[132, 66, 132]} />}
      {query.isError && !hasEntries && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && !hasEntries && (
        <EmptyState
          illustration={<NotebookIllustration size={illustrationSize} />}
          title={t("pain.empty.title")}
          body={t("pain.empty.body")}
        />
      )}
      {hasEntries && (
        <PainEntryList
          days={days}
          footer={<PagingStatus query={query} />}
          onEndReached={markEndReached}
        />
      )}
    </ScreenLayout>
  );
}

function PagingStatus({ query }) {
  if (query.isFetchNextPageError) return <ErrorState onRetry={query.fetchNextPage} />;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return query.isFetchingNextPage ? <Skeleton heights={[66]} /> : null;
}
