import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Callout from "@/components/common/Callout";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";

export default function EmergencySigns({ messageKey }) {
  const { t } = useTranslation();
  const { heading, intro, signs, closing } = t(messageKey, { returnObjects: true });

  return (
    <Callout icon="warning" tone="error" title={heading} text={intro}>
      <View role="list" style={styles.list}>
        {Object.values(signs).map((sign) => (
          <View key={sign} role="listitem" style={styles.item}>
            <Typography aria-hidden preset="label" color="error">
              •
            </Typography>
            <Typography preset="label" style={styles.sign}>
              {sign}
            </Typography>
          </View>
        ))}
      </View>
      <Typography>{closing}</Typography>
    </Callout>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  item: { flexDirection: "row", gap: SPACING.md, paddingStart: SPACING.sm },
  sign: { flex: 1 },
});
