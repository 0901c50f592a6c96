import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";
import { MAX_BAR_FONT_SCALE } from "@/styles/typography";
import { joinLabel } from "@/utils/joinLabel";

import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** A radio group in one line. Each of `options` is `{ value, label, icon, isLocked }`. */
export default function SegmentedControl({ label, options, selectedValue, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? "text" : "textSecondary";
        const icon = option.isLocked ? "lock-closed" : option.icon;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={joinLabel(option.label, option.isLocked && t("common.locked"))}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onSelect(option.value)}
          >
            {icon && <Icon name={icon} size={option.isLocked ? 13 : 16} color={color} />}
            <Typography
              preset="control"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    padding: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 2px ${colors.shadow}` },
}));
