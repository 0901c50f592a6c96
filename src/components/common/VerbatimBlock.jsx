import { View } from "react-native";

/** Holds English text that is quoted as it is, so it runs left to right in every language. */
export default function VerbatimBlock({ style, children }) {
  return (
    <View testID="verbatim" style={[{ direction: "ltr" }, style]}>
      {children}
    </View>
  );
}
