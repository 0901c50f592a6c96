import { useTranslation } from "react-i18next";

import Banner from "@/components/common/Banner";
import { getSyncErrorCode } from "@/domain/sync/syncError";

/** Explains `error`, the rejection of a cloud call, if there is one. */
export default function SyncErrorBanner({ error }) {
  const { t } = useTranslation();
  return error ? (
    <Banner tone="error" message={t(`sync.errors.${getSyncErrorCode(error)}`)} />
  ) : null;
}
