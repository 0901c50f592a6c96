import { Children } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/styles/theme";

import Card from "./Card";

/** A card of rows with a divider between each two. */
export default function RowGroup({ children, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { paddingVertical: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
