import { ScrollView } from "react-native";

import Typography from "@/components/common/Typography";
import { SPACING } from "@/constants/sizes";
import { ServicesContext } from "@/state/ServicesContext";
import { createThemedStyles } from "@/styles/theme";

import HeadControls from "./HeadControls";
import HealthControls from "./HealthControls";
import HistoryControls from "./HistoryControls";
import LiveActivityControls from "./LiveActivityControls";
import PhoneControls from "./PhoneControls";
import SensorControls from "./SensorControls";
import StoreControls from "./StoreControls";
import SyncControls from "./SyncControls";

/** Operates the fakes of `app`, from outside the app's own screens. */
export default function ControlPanel({ app }) {
  const styles = useStyles();

  return (
    <ServicesContext value={app.services}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Typography preset="heading">Simulator controls</Typography>
        <HeadControls app={app} />
        <SensorControls app={app} />
        <HistoryControls app={app} />
        <StoreControls app={app} />
        <LiveActivityControls app={app} />
        <HealthControls app={app} />
        <SyncControls app={app} />
        <PhoneControls app={app} />
      </ScrollView>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.card },
  content: { gap: SPACING.lg, padding: SPACING.xl },
}));
