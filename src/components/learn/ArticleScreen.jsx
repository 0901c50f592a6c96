import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ErrorState from "@/components/common/ErrorState";
import NavigationHeader from "@/components/common/NavigationHeader";
import RowGroup from "@/components/common/RowGroup";
import ScreenLayout from "@/components/common/ScreenLayout";
import Typography from "@/components/common/Typography";
import { ARTICLES, READING_TIME_MIN } from "@/constants/articles";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";

import ArticleBody from "./ArticleBody";
import ArticleCover from "./ArticleCover";
import ArticleRow from "./ArticleRow";
import ArticleSection from "./ArticleSection";
import SourceList from "./SourceList";

export default function ArticleScreen() {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { id } = useLocalSearchParams();
  const article = ARTICLES.find((candidate) => candidate.id === id);

  if (!article) {
    return (
      <ScreenLayout header={<NavigationHeader title={t("tabs.learn")} />}>
        <ErrorState messageKey="learn.missing" />
      </ScreenLayout>
    );
  }

  const nextArticle = ARTICLES.find(({ order }) => order === article.order + 1);

  return (
    <ScreenLayout
      key={id}
      background="card"
      contentStyle={styles.content}
      header={
        <NavigationHeader>
          <Typography preset="caption" color="textSecondary">
            {joinDetails(
              t("learn.position", { order: article.order, total: ARTICLES.length }),
              t("learn.readingTime", { minutes: READING_TIME_MIN }),
            )}
          </Typography>
        </NavigationHeader>
      }
    >
      <ArticleCover articleId={id} />
      <ArticleBody article={article} />
      <ArticleSection heading={t("learn.sources")}>
        <SourceList sources={article.sources} />
      </ArticleSection>
      {nextArticle && (
        <ArticleSection heading={t("learn.next")}>
          <RowGroup>
            <ArticleRow
              article={nextArticle}
              onPress={() => router.replace(`/article/${nextArticle.id}`)}
            />
          </RowGroup>
        </ArticleSection>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xxl },
});
