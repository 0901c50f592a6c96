import { HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from "@expo/ui/swift-ui/modifiers";

/**
 * The Lock Screen banner and the Dynamic Island. The "widget" directive compiles this function to
 * a string that the widget extension evaluates, so it can use only its arguments and @expo/ui.
 */
export default function SessionActivity(props, environment) {
  "widget";

  // iOS removes an activity after 12 h at the latest.
  const TIMER_RANGE_MS = 12 * 3_600_000;
  const theme = props.theme;
  const status = environment.isStale ? props.stale : props.current;
  const posture = theme.postures[status.posture];

  function getTextModifiers(textStyle, weight, color, alignment = "leading") {
    return [
      font({ textStyle, weight }),
      monospacedDigit(),
      foregroundStyle(color),
      multilineTextAlignment(alignment),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
  }

  function renderText(text, textStyle, weight, color) {
    return <Text modifiers={getTextModifiers(textStyle, weight, color)}>{text}</Text>;
  }

  function renderCaption(text) {
    return renderText(text, "footnote", "medium", theme.textSecondary);
  }

  function renderElapsedTime(textStyle, color) {
    // A timer takes all the width on offer, so only its text alignment positions the digits.
    const modifiers = getTextModifiers(textStyle, "bold", color, "trailing");
    if (props.timerStartMs === null) return <Text modifiers={modifiers}>{status.elapsedText}</Text>;

    const lower = new Date(props.timerStartMs);
    const upper = new Date(props.timerStartMs + TIMER_RANGE_MS);
    return <Text timerInterval={{ lower, upper }} countsDown={false} modifiers={modifiers} />;
  }

  function renderChip(size, accessibilityModifier) {
    return (
      <ZStack
        modifiers={[
          frame({ width: size, height: size }),
          background(posture.tint),
          clipShape("circle"),
        ]}
      >
        <Image
          systemName={posture.symbol}
          color={posture.color}
          modifiers={[font({ size: size / 2, weight: "bold" }), accessibilityModifier]}
        />
      </ZStack>
    );
  }

  const largeChip = renderChip(40, accessibilityHidden());
  const smallChip = renderChip(24, accessibilityLabel(status.title));
  const wordmark = renderText(props.appName, "subheadline", "heavy", theme.brand);
  // The system clips an activity at 160 points, which larger text would exceed.
  const textSizeLimit = dynamicTypeSize({ max: "xLarge" });
  const islandModifiers = [textSizeLimit, padding({ horizontal: 6 })];

  const heading = (
    <VStack alignment="leading" spacing={0} modifiers={[accessibilityElement("combine")]}>
      <HStack alignment="firstTextBaseline">
        {renderText(status.title, "title3", "heavy", posture.color)}
        <Spacer />
        {wordmark}
      </HStack>
      {renderCaption(status.detail)}
    </VStack>
  );

  const times = (
    <HStack alignment="bottom">
      <VStack alignment="leading" spacing={0} modifiers={[accessibilityElement("combine")]}>
        {renderText(props.heldTallText, "largeTitle", "heavy", theme.text)}
        {renderCaption(status.heldTallLabel)}
      </VStack>
      <Spacer />
      <VStack alignment="trailing" spacing={0} modifiers={[accessibilityElement("combine")]}>
        {renderElapsedTime("title2", theme.text)}
        {renderCaption(props.elapsedLabel)}
      </VStack>
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={8}
        modifiers={[textSizeLimit, padding({ all: 14 }), activityBackgroundTint(theme.background)]}
      >
        <HStack spacing={12}>
          {largeChip}
          {heading}
        </HStack>
        {times}
      </VStack>
    ),
    // Apple Watch and CarPlay.
    bannerSmall: (
      <HStack modifiers={[padding({ all: 8 }), activityBackgroundTint(theme.background)]}>
        <VStack alignment="leading" spacing={0}>
          {renderText(status.title, "footnote", "heavy", posture.color)}
          {renderText(props.heldTallText, "title3", "heavy", theme.text)}
          {renderCaption(status.heldTallLabel)}
        </VStack>
        <Spacer />
        {largeChip}
      </HStack>
    ),
    compactLeading: smallChip,
    compactTrailing: (
      <HStack modifiers={[frame({ width: 52, alignment: "trailing" })]}>
        {renderElapsedTime("subheadline", posture.color)}
      </HStack>
    ),
    minimal: smallChip,
    expandedLeading: (
      <HStack spacing={6} modifiers={islandModifiers}>
        {renderChip(24, accessibilityHidden())}
        {renderText(status.title, "headline", "heavy", posture.color)}
      </HStack>
    ),
    expandedTrailing: <HStack modifiers={islandModifiers}>{wordmark}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={2} modifiers={islandModifiers}>
        {renderCaption(status.detail)}
        {times}
      </VStack>
    ),
  };
}
