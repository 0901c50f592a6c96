import { useState } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useDirectionStyle, useIsRtl } from "@/hooks/useLocale";
import { createThemedStyles } from "@/styles/theme";

import PainEntryRow from "./PainEntryRow";

/** An entry's row with Delete behind its end. A screen reader offers Delete as the row's action. */
export default function SwipeableEntryRow({ entry, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const directionStyle = useDirectionStyle();
  // The row moves with the finger, so the end of a swipe could otherwise count as a press.
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteAction = (_progress, _translation, swipeable) => (
    <Touchable
      aria-hidden
      tabIndex={-1}
      style={styles.action}
      onPress={() => {
        swipeable.close();
        onDelete();
      }}
    >
      <Icon name="trash-outline" color="onPrimary" />
      <Typography preset="captionStrong" color="onPrimary">
        {t("common.delete")}
      </Typography>
    </Touchable>
  );

  return (
    <Swipeable
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRtl ? renderDeleteAction : undefined}
      renderRightActions={isRtl ? undefined : renderDeleteAction}
      // Swipeable assumes I18nManager's direction, which lags a language change by one launch.
      containerStyle={{ direction: I18nManager.isRTL ? "rtl" : "ltr" }}
      childrenContainerStyle={[styles.row, directionStyle]}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <PainEntryRow
        entry={entry}
        disabled={isSwiped}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={onDelete}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
  action: {
    minWidth: 88,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.error,
  },
}));
