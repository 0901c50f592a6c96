import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import appIcon from "@/assets/images/icon.png";
import Pill from "@/components/common/Pill";
import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices } from "@/hooks/useServices";

/** The app's icon, name and version. */
export default function AppIdentity() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { localizeDigits } = useFormatters();

  return (
    <View style={styles.identity}>
      <Image aria-hidden source={appIcon} resizeMethod="resize" style={styles.icon} />
      <View>
        <Typography preset="title" isCentered>
          {t("common.appName")}
        </Typography>
        <Typography color="textSecondary" isCentered>
          {t("about.tagline")}
        </Typography>
      </View>
      <Pill
        tone="plain"
        label={t("about.version", { version: localizeDigits(system.appVersion) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  icon: { width: 80, height: 80, borderRadius: 18 },
});
