import { useRef, useState, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/colors";
import { space } from "@/constants/spacing";
import { Footer } from "./Footer";
import { keyboardScrollable } from "./keyboardAccess";
import { layout } from "./layout";
import { Text } from "./Text";
import { useRefreshControl } from "./useRefreshControl";

interface ScreenProps {
  children: ReactNode;
  /** The large title of a tab screen. With `scroll={false}`, the list draws its own. */
  title?: string;
  /** Which bars surround the screen: a header (`stack`), the tab bar (`tab`, implied by `title`) or none (`bare`). */
  frame?: "stack" | "tab" | "bare";
  /** With false the children fill the screen without gutters, for a list or map that scrolls itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  title,
  frame = title ? "tab" : "stack",
  scroll = true,
  scrollRef,
  onRefresh,
  footer,
  contentStyle,
  testID,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const page = useRef<View>(null);
  // The keyboard is measured from the window, so whatever sits above the screen (header, banner) is an offset.
  const [distanceFromTop, setDistanceFromTop] = useState(0);

  const paddingTop = frame === "stack" ? 0 : insets.top;
  const homeBar = frame === "tab" || footer ? 0 : insets.bottom;

  return (
    <View
      ref={page}
      testID={testID}
      onLayout={() => page.current?.measureInWindow((_x, y) => setDistanceFromTop(y))}
      style={[styles.page, { paddingTop, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={distanceFromTop} style={layout.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            {...keyboardScrollable}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              layout.readable,
              { paddingBottom: space.xl + homeBar },
              contentStyle,
            ]}
          >
            {title ? <Text variant="title">{title}</Text> : null}
            {children}
          </ScrollView>
        ) : (
          <View style={[layout.fill, layout.readable, { paddingBottom: homeBar }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? <Footer safeBottom={frame !== "tab"}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
