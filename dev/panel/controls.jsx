import { useState } from "react";
import { Pressable, View } from "react-native";

import Typography from "@/components/common/Typography";
import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Typography preset="label">{title}</Typography>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function Action({ label, isSelected = false, onPress }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
      onPress={() => onPress()}
    >
      <Typography preset="captionStrong" color={isSelected ? "card" : "text"}>
        {label}
      </Typography>
    </Pressable>
  );
}

/** A switch that starts off. */
export function Toggle({ label, onChange }) {
  const [isOn, setIsOn] = useState(false);

  function toggleValue() {
    setIsOn(!isOn);
    onChange(!isOn);
  }

  return <Action label={label} isSelected={isOn} onPress={toggleValue} />;
}

/** One line of exclusive `options`, given as `{ label: value }`. The first starts selected. */
export function Choice({ options, onChange }) {
  const styles = useStyles();
  const [selectedLabel, setSelectedLabel] = useState(Object.keys(options)[0]);

  function selectOption(label) {
    setSelectedLabel(label);
    onChange(options[label]);
  }

  return (
    <View style={[styles.controls, styles.choice]}>
      {Object.keys(options).map((label) => (
        <Action
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => selectOption(label)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  choice: { width: "100%" },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.textSecondary },
  pressed: { opacity: 0.6 },
}));
