import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Pill from "@/components/common/Pill";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { READING_TIME_MIN } from "@/constants/articles";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useIsLargeText, useIsNarrow } from "@/hooks/layoutHooks";
import { createThemedStyles, useColors } from "@/styles/theme";
import { joinLabel } from "@/utils/joinLabel";

import ArticleIllustration from "./ArticleIllustration";

export default function FeaturedArticle({ article, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const title = t(article.titleKey);
  const readingTime = t("learn.readingTime", { minutes: READING_TIME_MIN });

  return (
    <Touchable
      aria-label={joinLabel(title, t("learn.startHere"), readingTime)}
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.text}>
        <Pill tone="plain" label={t("learn.startHere")} />
        <Typography preset="heading">{title}</Typography>
        <Typography preset="caption">{readingTime}</Typography>
      </View>
      {!isLargeText && (
        <ArticleIllustration
          articleId={article.id}
          size={isNarrow ? 92 : 124}
          backgroundColor={colors.card}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.sm },
}));
