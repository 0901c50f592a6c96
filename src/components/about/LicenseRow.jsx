import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Typography from "@/components/common/Typography";
import VerbatimBlock from "@/components/common/VerbatimBlock";
import SheetRow from "@/components/modals/SheetRow";
import { SPACING } from "@/constants/sizes";
import { useFormatters } from "@/hooks/localeHooks";

/** One of LICENSED_WORKS, as a row that opens its copyright lines and its licence in full. */
export default function LicenseRow({ work: { id, name, license, copyrights } }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();

  return (
    <SheetRow title={name} subtitle={joinDetails(t(`about.works.${id}`), license.name)}>
      <VerbatimBlock style={styles.text}>
        <Typography preset="captionStrong">{copyrights.join("\n")}</Typography>
        {license.paragraphs.map((paragraph) => (
          <Typography key={paragraph} preset="caption" color="textSecondary">
            {paragraph}
          </Typography>
        ))}
      </VerbatimBlock>
    </SheetRow>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.md } });
