import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import RowGroup from "@/components/common/RowGroup";
import ScreenLayout from "@/components/common/ScreenLayout";
import Typography from "@/components/common/Typography";
import { ARTICLES } from "@/constants/articles";

import ArticleRow from "./ArticleRow";
import FeaturedArticle from "./FeaturedArticle";

const [FIRST_ARTICLE, ...OTHER_ARTICLES] = ARTICLES;

const openArticle = ({ id }) => router.navigate(`/article/${id}`);

export default function LearnScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout>
      <FeaturedArticle article={FIRST_ARTICLE} onPress={() => openArticle(FIRST_ARTICLE)} />
      <RowGroup>
        {OTHER_ARTICLES.map((article) => (
          <ArticleRow key={article.id} article={article} onPress={() => openArticle(article)} />
        ))}
      </RowGroup>
      <Typography preset="caption" color="textSecondary" isCentered>
        {t("learn.footnote")}
      </Typography>
    </ScreenLayout>
  );
}
