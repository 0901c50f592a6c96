import { useTranslation } from "react-i18next";
import { View } from "react-native";

import RadioMark from "@/components/common/RadioMark";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { useIsLargeText } from "@/hooks/layoutHooks";
import { createThemedStyles } from "@/styles/theme";
import { joinLabel } from "@/utils/joinLabel";

export const PLAN_HEIGHT = 72;

export default function PlanList({ products, selectedId, ownedId, isDisabled, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t("billing.paywall.plans")} style={styles.list}>
      {products.map((product) => (
        <PlanOption
          key={product.productId}
          product={product}
          isSelected={product.productId === selectedId}
          isOwned={product.productId === ownedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </View>
  );
}

function PlanOption({ product, isSelected, isOwned, isDisabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`billing.products.${product.productId}.name`);
  const summary = t(getSummaryKey(product, isOwned), { count: product.trialDays });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabel(name, product.price, summary)}
      disabled={isDisabled || isOwned}
      style={[styles.option, isSelected && styles.selected, isOwned && styles.owned]}
      onPress={onPress}
    >
      <RadioMark isChecked={isSelected} />
      <View style={[styles.details, !isLargeText && styles.inline]}>
        <View style={!isLargeText && styles.details}>
          <Typography preset="label">{name}</Typography>
          <Typography preset="caption" color="textSecondary">
            {summary}
          </Typography>
        </View>
        <Typography preset="heading" color={isOwned ? "textSecondary" : "text"} testID="verbatim">
          {product.price}
        </Typography>
      </View>
    </Touchable>
  );
}

function getSummaryKey({ productId, trialEligible }, isOwned) {
  if (isOwned) return "billing.paywall.currentPlan";
  return `billing.products.${productId}.${trialEligible ? "trialSummary" : "summary"}`;
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  option: {
    minHeight: PLAN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingEnd: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selection },
  owned: { borderColor: colors.control, backgroundColor: colors.control },
  details: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
}));
