import { View } from "react-native";

import { SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/layoutHooks";
import { createThemedStyles } from "@/styles/theme";
import { joinLabel } from "@/utils/joinLabel";

import Card from "./Card";
import Typography from "./Typography";

/** A card of figures side by side. Each of `stats` is `{ label, value }`. */
export default function StatGroup({ stats, isInset = false }) {
  const styles = useStyles();
  const isInRow = !useIsLargeText();

  return (
    <Card isInset={isInset} style={isInRow && styles.row}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={joinLabel(label, value)}
          style={isInRow && [styles.cell, index > 0 && styles.divided]}
        >
          <Typography preset="heading" isCentered>
            {value}
          </Typography>
          <Typography preset="caption" color="textSecondary" isCentered>
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: 0, paddingHorizontal: SPACING.xs },
  cell: { flexGrow: 1, minWidth: "24%", maxWidth: "44%", paddingHorizontal: SPACING.xs },
  divided: { borderStartWidth: 1, borderStartColor: colors.border },
}));
