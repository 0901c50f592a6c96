import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import Message from "@/components/common/Message";
import NavigationHeader from "@/components/common/NavigationHeader";
import RowGroup from "@/components/common/RowGroup";
import ScreenLayout from "@/components/common/ScreenLayout";
import SectionTitle from "@/components/common/SectionTitle";
import PrivacyIllustration from "@/components/illustrations/PrivacyIllustration";

import OutgoingDataRows from "./OutgoingDataRows";

const STORED_DATA_ICONS = {
  sessions: "timer-outline",
  pain: "pulse-outline",
  calibrations: "locate-outline",
  settings: "options-outline",
};

const NEVER_STORED_ICONS = {
  camera: "eye-off-outline",
  identity: "person-outline",
  health: "heart-dislike-outline",
  tracking: "ban-outline",
};

export default function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<NavigationHeader isModal title={t("settings.privacy")} />}>
      <Card style={styles.introduction}>
        <PrivacyIllustration size={120} />
        <Message titlePreset="heading" title={t("privacy.headline")} body={t("privacy.intro")} />
      </Card>
      <SectionTitle>{t("privacy.leaves.title")}</SectionTitle>
      <OutgoingDataRows />
      <FactSection name="stored" icons={STORED_DATA_ICONS} tone="info" />
      <FactSection name="never" icons={NEVER_STORED_ICONS} tone="success" />
    </ScreenLayout>
  );
}

function FactSection({ name, icons, tone }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle>{t(`privacy.${name}.title`)}</SectionTitle>
      <RowGroup>
        {Object.entries(icons).map(([factName, icon]) => (
          <ListRow
            key={factName}
            icon={icon}
            tone={tone}
            title={t(`privacy.${name}.${factName}.title`)}
            subtitle={t(`privacy.${name}.${factName}.body`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center" },
});
