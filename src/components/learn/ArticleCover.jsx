import { View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { createThemedStyles, useColors } from "@/styles/theme";

import ArticleIllustration from "./ArticleIllustration";

export default function ArticleCover({ articleId }) {
  const styles = useStyles();
  const colors = useColors();
  const size = useIllustrationSize({ maxSize: 208, reservedHeight: 420 });

  return (
    <View style={styles.cover}>
      <ArticleIllustration articleId={articleId} size={size} backgroundColor={colors.card} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    alignItems: "center",
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primaryTint,
  },
}));
