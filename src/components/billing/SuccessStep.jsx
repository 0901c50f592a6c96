import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import EnterTransition from "@/components/common/EnterTransition";
import Message from "@/components/common/Message";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import { SPACING } from "@/constants/sizes";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices } from "@/hooks/useServices";
import { goBack } from "@/utils/navigation";

import BenefitList from "./BenefitList";
import SuccessIllustration from "./SuccessIllustration";

const FEATURE_PATHS = new Map([
  ["checkIns", "/"],
  ["month", "/insights?range=month"],
  ["year", "/insights?range=year"],
  ["export", "/export"],
]);

/**
 * Confirms a purchase; every exit leads to `feature`. `outcome` is "unlocked", "changed" (to
 * another subscription) or "upgraded" (from a subscription to lifetime).
 */
export default function SuccessStep({ feature, outcome }) {
  const { t } = useTranslation();
  const { entitlement } = useServices();
  const featurePath = FEATURE_PATHS.get(feature);
  const title = t(`billing.success.${outcome}.title`);
  const hasBenefitList = outcome === "unlocked";

  function openFeature() {
    if (featurePath) router.dismissTo(featurePath);
    else goBack();
  }

  useAnnouncement(title);
  useBackButton(openFeature);

  const footer = (
    <>
      {outcome === "upgraded" && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t("billing.manage")}
          onPress={entitlement.openSubscriptionSettings}
        />
      )}
      <Button label={t("common.continue")} onPress={openFeature} />
    </>
  );

  return (
    <ScreenLayout
      background="card"
      header={<NavigationHeader isModal onBack={openFeature} />}
      footer={footer}
    >
      <EnterTransition offsetY={SPACING.lg} style={styles.content}>
        <SuccessIllustration reservedHeight={hasBenefitList ? 520 : 420} />
        <Message title={title} body={t(`billing.success.${outcome}.body`)} />
        {outcome === "upgraded" && (
          <Banner tone="warning" message={t("billing.success.upgraded.warning")} />
        )}
        {hasBenefitList && (
          <Card isInset>
            <BenefitList />
          </Card>
        )}
      </EnterTransition>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.xxl },
});
