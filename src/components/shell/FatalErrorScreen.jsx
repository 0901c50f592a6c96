import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import ErrorState from "@/components/common/ErrorState";
import { SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

/** An ErrorState that fills the window and needs no navigator. */
export default function FatalErrorScreen(errorProps) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState {...errorProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, padding: SPACING.lg },
}));
