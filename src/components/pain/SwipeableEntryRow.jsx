import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { I18nManager, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import Icon from "@/components/common/Icon";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useDirectionStyle, useIsRtl } from "@/hooks/localeHooks";
import { createThemedStyles } from "@/styles/theme";

import PainEntryRow from "./PainEntryRow";

/** An entry's row that calls `onDelete` on a swipe to its start, or on a screen reader's action. */
export default function SwipeableEntryRow({ entry, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const directionStyle = useDirectionStyle();
  const swipeableRef = useRef(null);
  // The row moves with the finger, so the end of a swipe could otherwise count as a press.
  const [isSwiped, setIsSwiped] = useState(false);

  function completeSwipe() {
    swipeableRef.current.close();
    onDelete();
  }

  const renderDeleteAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color="onPrimary" />
      <Typography preset="captionStrong" color="onPrimary">
        {t("common.delete")}
      </Typography>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRtl ? renderDeleteAction : undefined}
      renderRightActions={isRtl ? undefined : renderDeleteAction}
      // Swipeable assumes I18nManager's direction, which lags a language change by one launch.
      containerStyle={{ direction: I18nManager.isRTL ? "rtl" : "ltr" }}
      childrenContainerStyle={[styles.row, directionStyle]}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={completeSwipe}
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
