import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "@/components/common/Icon";
import RowGroup from "@/components/common/RowGroup";
import Touchable from "@/components/common/Touchable";
import Typography from "@/components/common/Typography";
import VerbatimBlock from "@/components/common/VerbatimBlock";
import { SPACING } from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { joinLabel } from "@/utils/joinLabel";

export default function SourceList({ sources }) {
  const { t } = useTranslation();
  const { notices, system } = useServices();

  const openSource = (url) =>
    system.openUrl(url).catch(() => notices.show("learn.linkFailed", { tone: "error" }));

  return (
    <>
      <RowGroup>
        {sources.map(({ title, byline, url }) => (
          <Touchable
            key={url}
            role="link"
            aria-label={joinLabel(title, byline)}
            accessibilityLanguage="en"
            style={styles.row}
            onPress={() => openSource(url)}
          >
            <VerbatimBlock style={styles.citation}>
              <Typography preset="control">{title}</Typography>
              <Typography preset="caption" color="textSecondary">
                {byline}
              </Typography>
            </VerbatimBlock>
            <Icon name="open-outline" size={18} color="primary" />
          </Touchable>
        ))}
      </RowGroup>
      <Typography preset="caption" color="textSecondary">
        {t("learn.sourcesNote")}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  citation: { flex: 1, gap: 2, paddingVertical: SPACING.md },
});
