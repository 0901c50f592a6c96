import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import ListRow from "@/components/common/ListRow";
import RowGroup from "@/components/common/RowGroup";
import BottomSheet from "@/components/modals/BottomSheet";
import { SPACING } from "@/constants/sizes";
import { getLocalDate } from "@/domain/localDate";
import { useFormatters } from "@/hooks/localeHooks";
import { useServices, useToday } from "@/hooks/useServices";

export default function TimeField({ control }) {
  const { t } = useTranslation();
  const { InlinePicker, openDialogs } = useServices().dateTimePicker;
  const { formatRelativeDate, formatTime, joinDetails } = useFormatters();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: "at" });
  const { error } = fieldState;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [maximumDate, setMaximumDate] = useState(null);
  const value = new Date(field.value);

  const selectDate = (date) => field.onChange(date.toISOString());
  const closeSheet = () => setIsSheetVisible(false);

  async function openPicker() {
    Keyboard.dismiss();
    if (InlinePicker) {
      setMaximumDate(new Date());
      setIsSheetVisible(true);
      return;
    }
    const date = await openDialogs({ value, maximumDate: new Date() });
    if (date) selectDate(date);
  }

  return (
    <View style={styles.field}>
      {/* Under the last field, the error could appear outside the viewport. */}
      {error && <Banner tone="error" message={t(`pain.errors.${error.message}`)} />}
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t("pain.form.time")}
          subtitle={joinDetails(formatRelativeDate(getLocalDate(value), today), formatTime(value))}
          onPress={openPicker}
        />
      </RowGroup>
      {InlinePicker && (
        <BottomSheet isVisible={isSheetVisible} title={t("pain.form.time")} onClose={closeSheet}>
          <InlinePicker value={value} maximumDate={maximumDate} onChange={selectDate} />
          <Button label={t("common.done")} onPress={closeSheet} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
