import { useTranslation } from "react-i18next";

import ThumbnailRow from "@/components/common/ThumbnailRow";
import { useIsLargeText } from "@/hooks/layoutHooks";

import ArticleIllustration from "./ArticleIllustration";

export default function ArticleRow({ article, onPress }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <ThumbnailRow
      thumbnail={!isLargeText && <ArticleIllustration articleId={article.id} size={60} />}
      title={t(article.titleKey)}
      subtitle={t(article.summaryKey)}
      onPress={onPress}
    />
  );
}
