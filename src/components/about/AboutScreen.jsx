import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Callout from "@/components/common/Callout";
import ListRow from "@/components/common/ListRow";
import NavigationHeader from "@/components/common/NavigationHeader";
import RowGroup from "@/components/common/RowGroup";
import ScreenLayout from "@/components/common/ScreenLayout";
import SectionTitle from "@/components/common/SectionTitle";
import { LICENSED_WORKS } from "@/constants/licenses";

import AppIdentity from "./AppIdentity";
import LicenseRow from "./LicenseRow";

export default function AboutScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<NavigationHeader title={t("settings.about")} />}>
      <AppIdentity />
      <Callout icon="heart-outline" title={t("about.health")} text={t("common.notMedical")} />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t("settings.privacy")}
          onPress={() => router.navigate("/privacy")}
        />
        <ListRow
          icon="document-text-outline"
          title={t("about.terms")}
          onPress={() => router.navigate("/terms")}
        />
      </RowGroup>
      <SectionTitle>{t("about.licenses")}</SectionTitle>
      <RowGroup>
        {LICENSED_WORKS.map((work) => (
          <LicenseRow key={work.id} work={work} />
        ))}
      </RowGroup>
    </ScreenLayout>
  );
}
