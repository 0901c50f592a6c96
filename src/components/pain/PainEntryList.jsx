import { useState } from "react";
import { SectionList, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/sizes";
import { createThemedStyles } from "@/styles/theme";

import DayHeading from "./DayHeading";
import DeleteEntryDialog from "./DeleteEntryDialog";
import SwipeableEntryRow from "./SwipeableEntryRow";

/** A virtualised list with a heading and a card of entries for each of `days`. */
export default function PainEntryList({ days, footer, onEndReached }) {
  const styles = useStyles();
  // The entry outlasts the dialog's visibility, so that its text stays while the dialog fades out.
  const [entryToDelete, setEntryToDelete] = useState(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function requestDeletion(entry) {
    setEntryToDelete(entry);
    setIsDialogVisible(true);
  }

  const renderEntry = ({ item, index, section }) => (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === section.data.length - 1 && styles.lastCell,
      ]}
    >
      <SwipeableEntryRow entry={item} onDelete={() => requestDeletion(item)} />
    </View>
  );

  return (
    <>
      <SectionList
        testID="painEntryList"
        sections={days.map(({ localDate, entries }) => ({ key: localDate, data: entries }))}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        renderSectionHeader={({ section }) => <DayHeading localDate={section.key} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onEndReached={onEndReached}
      />
      {entryToDelete && (
        <DeleteEntryDialog
          entry={entryToDelete}
          isVisible={isDialogVisible}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SPACING.lg },
  cell: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  lastCell: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  footer: { paddingVertical: SPACING.md },
}));
