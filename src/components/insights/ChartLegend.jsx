import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

const SERIES_NAMES = ["heldTall", "pain", "average"];

export default function ChartLegend() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.legend}>
      {SERIES_NAMES.map((name) => (
        <View key={name} style={styles.item}>
          <View style={styles[name]} />
          <Typography preset="caption" color="textSecondary">
            {t(`insights.legend.${name}`)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  heldTall: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.chartBar },
  pain: { width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor: colors.pain },
  // The two side borders are the dashes.
  average: {
    width: 13,
    height: 1.5,
    borderStartWidth: 5,
    borderEndWidth: 5,
    borderColor: colors.text,
  },
}));
