import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/useLayoutScale";
import { joinLabel } from "@/utils/joinText";

import ArticleIllustration from "./ArticleIllustration";

export default function ArticleRow({ article, onPress }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = t(article.titleKey);
  const summary = t(article.summaryKey);

  return (
    <Touchable aria-label={joinLabel(title, summary)} style={styles.row} onPress={onPress}>
      {!isLargeText && <ArticleIllustration articleId={article.id} size={60} />}
      <View style={styles.text}>
        <Typography preset="label">{title}</Typography>
        <Typography preset="caption" color="textSecondary">
          {summary}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});
