import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import SubscriptionSection from "@/components/billing/SubscriptionSection";
import ListRow from "@/components/common/ListRow";
import RowGroup from "@/components/common/RowGroup";
import ScreenLayout from "@/components/common/ScreenLayout";
import SectionTitle from "@/components/common/SectionTitle";
import ExportRow from "@/components/export/ExportRow";
import SheetRow from "@/components/modals/SheetRow";
import SyncRows from "@/components/sync/SyncRows";
import { useServices, useServiceState } from "@/hooks/useServices";
import { LANGUAGE_NAMES } from "@/i18n/languages";

import DeleteAllRow from "./DeleteAllRow";
import HealthRow from "./HealthRow";
import NudgeDelayRow from "./NudgeDelayRow";
import NudgeStyleOptions from "./NudgeStyleOptions";
import RecalibrateRow from "./RecalibrateRow";
import ThresholdRow from "./ThresholdRow";
import VolumeRow from "./VolumeRow";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  const nudgeStyle = useServiceState("settings", (settings) => settings.nudgeStyle);
  const language = useServiceState("locale", (locale) => locale.language);
  const isCalibrated = useServiceState("calibrations", ({ current }) => current.length > 0);

  return (
    <ScreenLayout>
      <SectionTitle>{t("settings.sections.nudges")}</SectionTitle>
      <RowGroup>
        <RecalibrateRow />
        <SheetRow
          icon="notifications-outline"
          title={t("settings.nudgeStyle")}
          subtitle={t(`nudgeStyles.${nudgeStyle}.name`)}
        >
          <NudgeStyleOptions />
        </SheetRow>
        <VolumeRow />
        {isCalibrated && <ThresholdRow />}
        <NudgeDelayRow />
      </RowGroup>

      <SectionTitle>{t("settings.sections.data")}</SectionTitle>
      <RowGroup>
        <SyncRows />
        <HealthRow />
        <ExportRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t("settings.privacy")}
          subtitle={t("settings.privacySummary")}
          onPress={() => router.navigate("/privacy")}
        />
      </RowGroup>

      <SubscriptionSection />

      <SectionTitle>{t("settings.sections.app")}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="language-outline"
          title={t("settings.language")}
          subtitle={t("settings.languageValue", { language: LANGUAGE_NAMES[language] })}
          onPress={system.openLanguageSettings}
        />
        <ListRow
          icon="information-circle-outline"
          title={t("settings.about")}
          subtitle={t("settings.aboutSummary")}
          onPress={() => router.navigate("/about")}
        />
        <DeleteAllRow />
      </RowGroup>
    </ScreenLayout>
  );
}
