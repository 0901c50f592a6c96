import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Footnote from "@/components/common/Footnote";
import NavigationHeader from "@/components/common/NavigationHeader";
import OptionList from "@/components/common/OptionList";
import ScreenLayout from "@/components/common/ScreenLayout";
import Typography from "@/components/common/Typography";
import RangeSwitch from "@/components/insights/RangeSwitch";
import { SPACING } from "@/constants/sizes";
import { getPeriod } from "@/domain/insights";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useToday } from "@/hooks/useServices";
import { formatPeriod } from "@/i18n/insightsText";

import ExportActions from "./ExportActions";
import ExportIllustration from "./ExportIllustration";
import { renderChartPng } from "./renderChartPng";

const FORMAT_ICONS = { pdf: "document-text-outline", csv: "grid-outline" };

export default function ExportForm() {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const illustrationSize = useIllustrationSize({
    maxSize: 200,
    reservedHeight: 560,
    isOptional: true,
  });
  const [format, setFormat] = useState("pdf");
  const [range, setRange] = useState("month");

  // Another choice, or leaving the screen, abandons a running export and clears its message.
  useEffect(() => {
    return () => exporter.cancelExport();
  }, [exporter, format, range]);

  const shareFile = () =>
    format === "pdf" ? exporter.sharePdf(range, renderChartPng) : exporter.shareCsv();

  return (
    <ScreenLayout
      background="card"
      header={<NavigationHeader title={t("export.title")} />}
      footer={<ExportActions label={t(`export.formats.${format}.action`)} onShare={shareFile} />}
      contentStyle={styles.content}
    >
      {illustrationSize > 0 && (
        <View style={styles.illustration}>
          <ExportIllustration size={illustrationSize} format={format} />
        </View>
      )}
      <OptionList
        label={t("export.formatLabel")}
        options={Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
          value,
          icon,
          title: t(`export.formats.${value}.name`),
          subtitle: t(`export.formats.${value}.description`),
        }))}
        selectedValue={format}
        onSelect={setFormat}
      />
      {format === "pdf" && <PeriodField range={range} onSelect={setRange} />}
      <Footnote icon="shield-checkmark-outline" text={t("export.privacy")} />
    </ScreenLayout>
  );
}

function PeriodField({ range, onSelect }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();

  return (
    <View style={styles.field}>
      <View style={styles.fieldHeader}>
        <Typography preset="label" role="heading">
          {t("insights.rangeLabel")}
        </Typography>
        <Typography preset="caption" color="textSecondary">
          {formatPeriod(getPeriod(range, today), "shortWithYear", t, formatters)}
        </Typography>
      </View>
      <RangeSwitch selectedRange={range} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  illustration: { alignItems: "center" },
  field: { gap: SPACING.sm },
  fieldHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
