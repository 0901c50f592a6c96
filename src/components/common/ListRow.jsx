import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/layoutHooks";
import { joinLabel } from "@/utils/joinLabel";

import Icon from "./Icon";
import IconChip from "./IconChip";
import Touchable from "./Touchable";
import Typography from "./Typography";

/**
 * A row of a RowGroup. Its end shows `accessory`, else `value`, else a lock or a chevron if it can
 * be pressed.
 */
export default function ListRow({
  icon,
  tone = "info",
  title,
  subtitle,
  value,
  accessory,
  isLocked = false,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isPressable = Boolean(touchableProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={joinLabel(title, subtitle, value, isLocked && t("common.locked"))}
      style={styles.row}
      {...touchableProps}
    >
      {icon && !isLargeText && <IconChip icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Typography preset="label" color={tone === "error" ? "error" : "text"}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography preset="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {accessory}
      {Boolean(value) && <Typography preset="label">{value}</Typography>}
      {isPressable && !accessory && !value && (
        <Icon name={isLocked ? "lock-closed" : "chevron-forward"} size={18} color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
