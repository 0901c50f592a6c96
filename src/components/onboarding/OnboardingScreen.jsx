import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "@/components/common/Button";
import EnterTransition from "@/components/common/EnterTransition";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import { SPACING, TOUCH_TARGET } from "@/constants/sizes";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices } from "@/hooks/useServices";
import { stageStyles } from "@/styles/stage.styles";

import OnboardingPanel, { PANEL_NAMES } from "./OnboardingPanel";
import PageDots from "./PageDots";

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { sensor, settings } = useServices();
  const [panelIndex, setPanelIndex] = useState(0);
  const [mode, setMode] = useState(sensor.store.getState().isEarbudSupported ? "earbud" : "camera");
  const isLastPanel = panelIndex === PANEL_NAMES.length - 1;
  const showPreviousPanel = panelIndex > 0 ? () => setPanelIndex(panelIndex - 1) : null;
  useBackButton(showPreviousPanel);

  function finishOnboarding() {
    settings.update({ defaultMode: mode, onboardingDone: true });
    router.navigate("/calibrate");
  }

  return (
    <ScreenLayout
      background="card"
      header={
        showPreviousPanel ? (
          <NavigationHeader onBack={showPreviousPanel} />
        ) : (
          <View style={styles.emptyHeader} />
        )
      }
      footer={
        <>
          <PageDots count={PANEL_NAMES.length} index={panelIndex} />
          <Button
            label={t(isLastPanel ? "onboarding.finish" : "common.continue")}
            onPress={isLastPanel ? finishOnboarding : () => setPanelIndex(panelIndex + 1)}
          />
        </>
      }
    >
      <EnterTransition key={panelIndex} offsetEnd={32} style={stageStyles.stage}>
        <OnboardingPanel name={PANEL_NAMES[panelIndex]} mode={mode} onSelectMode={setMode} />
      </EnterTransition>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ emptyHeader: { height: TOUCH_TARGET + 2 * SPACING.sm } });
