import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import ConfirmDialog from "@/components/modals/ConfirmDialog";

/** While `hasChanges`, asks before any navigation that would remove the screen. */
export default function DiscardChangesGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t("pain.confirmDiscard.title")}
      message={t("pain.confirmDiscard.body")}
      confirmLabel={t("pain.confirmDiscard.confirm")}
      cancelLabel={t("pain.confirmDiscard.cancel")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
