import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

import Wordmark from "./Wordmark";

const TABS = {
  index: { icon: "sunny", labelKey: "tabs.today" },
  insights: { icon: "stats-chart", labelKey: "tabs.insights" },
  learn: { icon: "book", labelKey: "tabs.learn" },
  settings: { icon: "settings", labelKey: "tabs.settings" },
};

/** The wordmark over the four tabs. `state` and `navigation` come from the tab navigator. */
export default function TopBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Wordmark />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "textSecondary";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(route.name, route.params)}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <Typography preset="axis" color={color}>
                {t(labelKey)}
              </Typography>
              <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: "row", paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, minWidth: "22%", alignItems: "center", gap: 2, paddingTop: SPACING.md },
  underline: { width: 44, height: 3, marginTop: SPACING.xs, borderRadius: 2 },
  selectedUnderline: { backgroundColor: colors.primary },
}));
