import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Message from "@/components/common/Message";
import OptionList from "@/components/common/OptionList";
import EarbudsIllustration from "@/components/illustrations/EarbudsIllustration";
import FigureIllustration from "@/components/illustrations/FigureIllustration";
import NudgeIllustration from "@/components/illustrations/NudgeIllustration";
import PhoneStandIllustration from "@/components/illustrations/PhoneStandIllustration";
import PrivacyIllustration from "@/components/illustrations/PrivacyIllustration";
import WellnessIllustration from "@/components/illustrations/WellnessIllustration";
import NudgeStyleOptions from "@/components/settings/NudgeStyleOptions";
import { MODE_ICONS } from "@/constants/icons";
import { MODES } from "@/domain/calibration";
import { useIllustrationSize } from "@/hooks/layoutHooks";
import { useServiceState } from "@/hooks/useServices";
import { stageStyles } from "@/styles/stage.styles";

export const PANEL_NAMES = ["welcome", "privacy", "wellness", "mode", "nudge"];

const INTRODUCTIONS = {
  welcome: { Illustration: FigureIllustration, bodyKey: "onboarding.welcome.body" },
  privacy: { Illustration: PrivacyIllustration, bodyKey: "onboarding.privacy.body" },
  wellness: { Illustration: WellnessIllustration, bodyKey: "common.notMedical" },
};

export default function OnboardingPanel({ name, mode, onSelectMode }) {
  if (name === "mode") {
    const Illustration = mode === "earbud" ? EarbudsIllustration : PhoneStandIllustration;
    return (
      <ChoicePanel name={name} Illustration={Illustration}>
        <ModeOptions mode={mode} onSelect={onSelectMode} />
      </ChoicePanel>
    );
  }
  if (name === "nudge") {
    return (
      <ChoicePanel name={name} Illustration={NudgeIllustration}>
        <NudgeStyleOptions />
      </ChoicePanel>
    );
  }
  return <IntroductionPanel name={name} />;
}

function IntroductionPanel({ name }) {
  const { t } = useTranslation();
  const size = useIllustrationSize({ maxSize: 276, reservedHeight: 420 });
  const { Illustration, bodyKey } = INTRODUCTIONS[name];

  return (
    <>
      <Illustration size={size} />
      <Message title={t(`onboarding.${name}.title`)} body={t(bodyKey)} />
    </>
  );
}

function ChoicePanel({ name, Illustration, children }) {
  const { t } = useTranslation();
  const size = useIllustrationSize({ maxSize: 200, reservedHeight: 640, isOptional: true });

  return (
    <>
      {size > 0 && <Illustration size={size} />}
      <Message title={t(`onboarding.${name}.title`)} body={t(`onboarding.${name}.body`)} />
      <View style={stageStyles.fullWidth}>{children}</View>
    </>
  );
}

function ModeOptions({ mode, onSelect }) {
  const { t } = useTranslation();
  const isEarbudSupported = useServiceState("sensor", (sensor) => sensor.isEarbudSupported);
  const options = MODES.map((value) => {
    const isUnsupported = value === "earbud" && !isEarbudSupported;
    return {
      value,
      icon: MODE_ICONS[value],
      title: t(`modes.${value}.name`),
      subtitle: t(isUnsupported ? "modes.earbud.unsupported" : `modes.${value}.description`),
    };
  });

  return (
    <OptionList
      label={t("modes.label")}
      options={options}
      selectedValue={mode}
      onSelect={onSelect}
    />
  );
}
