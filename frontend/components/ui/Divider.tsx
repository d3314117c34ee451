import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { stroke } from "@/constants/spacing";

export const Divider = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: stroke.thin, backgroundColor: colors.hairline },
});
