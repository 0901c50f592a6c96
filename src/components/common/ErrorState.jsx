import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";
import IconIllustration from "./IconIllustration";

/** Shows the `title` and `body` under `messageKey`; by default, that storage could not be read. */
export default function ErrorState({ messageKey = "errors.failed", retryLabel, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<IconIllustration icon="alert-circle-outline" tone="warning" />}
      title={t(`${messageKey}.title`)}
      body={t(`${messageKey}.body`)}
      action={onRetry && { label: retryLabel ?? t("common.tryAgain"), onPress: () => onRetry() }}
    />
  );
}
