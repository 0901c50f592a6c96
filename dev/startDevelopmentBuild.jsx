import { registerRootComponent } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Modal } from "react-native";

import { createDateTimePicker } from "@/adapters/dateTimePicker";
import { createFileSharing } from "@/adapters/fileSharing";
import Root from "@/Root";

import { createDevApp } from "./createDevApp";
import ControlPanel from "./panel/ControlPanel";

const app = createDevApp({
  dateTimePicker: createDateTimePicker(),
  fileSharing: createFileSharing(),
});

/** The app, with the control panel behind an item of the development menu. */
function DevelopmentRoot() {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    registerDevMenuItems([{ name: "Aplomb controls", callback: () => setIsPanelOpen(true) }]);
  }, []);

  return (
    <>
      <Root services={app.services} />
      <Modal
        allowSwipeDismissal
        animationType="slide"
        presentationStyle="pageSheet"
        visible={isPanelOpen}
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <ControlPanel app={app} />
      </Modal>
    </>
  );
}

registerRootComponent(DevelopmentRoot);
