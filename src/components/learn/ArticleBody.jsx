import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Callout from "@/components/common/Callout";
import { SPACING } from "@/constants/sizes";

import ArticleSection from "./ArticleSection";
import EmergencySigns from "./EmergencySigns";

export default function ArticleBody({ article }) {
  const { t } = useTranslation();
  const sections = t(article.bodyKey, { returnObjects: true });

  return (
    <>
      <ArticleSection
        headingPreset="title"
        heading={t(article.titleKey)}
        text={t(article.introKey)}
      />
      {Object.entries(sections).map(([name, { heading, text }]) => (
        <ArticleSection key={name} heading={heading} text={text} />
      ))}
      <View style={styles.callouts}>
        {article.emergencyKey && <EmergencySigns messageKey={article.emergencyKey} />}
        <Callout icon="bulb-outline" title={t("learn.takeaway")} text={t(article.takeawayKey)} />
        <Callout
          icon="flask-outline"
          tone="neutral"
          title={t("learn.limits")}
          text={t(article.limitsKey)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ callouts: { gap: SPACING.md } });
