import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import Button from "@/components/common/Button";
import EnterTransition from "@/components/common/EnterTransition";
import NavigationHeader from "@/components/common/NavigationHeader";
import ScreenLayout from "@/components/common/ScreenLayout";
import Wordmark from "@/components/shell/Wordmark";
import { SPACING, TOUCH_TARGET } from "@/constants/sizes";
import { useIsRtl } from "@/hooks/localeHooks";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices } from "@/hooks/useServices";
import { stageStyles } from "@/styles/stage.styles";

import OnboardingPanel, { PANEL_NAMES } from "./OnboardingPanel";
import PageDots from "./PageDots";

const LAST_PANEL_INDEX = PANEL_NAMES.length - 1;
const SWIPE_DISTANCE = 32;

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { sensor, settings } = useServices();
  const isRtl = useIsRtl();
  const [panelIndex, setPanelIndex] = useState(0);
  const [mode, setMode] = useState(sensor.store.getState().isEarbudSupported ? "earbud" : "camera");

  const showPreviousPanel = () => setPanelIndex(Math.max(0, panelIndex - 1));
  const showNextPanel = () => setPanelIndex(Math.min(LAST_PANEL_INDEX, panelIndex + 1));
  useBackButton(panelIndex > 0 ? showPreviousPanel : null);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const isForward = isRtl ? translationX > 0 : translationX < 0;
      if (isForward) showNextPanel();
      else showPreviousPanel();
    });

  function finishOnboarding() {
    settings.update({ defaultMode: mode, onboardingDone: true });
    router.navigate("/calibrate");
  }

  return (
    <ScreenLayout
      background="card"
      header={
        <View style={styles.header}>
          {panelIndex > 0 ? <NavigationHeader onBack={showPreviousPanel} /> : <Wordmark />}
        </View>
      }
      footer={
        <>
          <PageDots count={PANEL_NAMES.length} index={panelIndex} />
          {panelIndex === LAST_PANEL_INDEX ? (
            <Button label={t("onboarding.finish")} onPress={finishOnboarding} />
          ) : (
            <Button label={t("common.continue")} onPress={showNextPanel} />
          )}
        </>
      }
    >
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.swipeArea}>
          <EnterTransition key={panelIndex} offsetEnd={32} style={stageStyles.stage}>
            <OnboardingPanel name={PANEL_NAMES[panelIndex]} mode={mode} onSelectMode={setMode} />
          </EnterTransition>
        </View>
      </GestureDetector>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { height: TOUCH_TARGET + 2 * SPACING.sm, justifyContent: "center" },
  swipeArea: { flexGrow: 1 },
});
