import BottomSheet from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "@/components/ui/layout";
import { colors } from "@/constants/colors";
import { radius, space } from "@/constants/spacing";

import { useDialogKeys } from "./sheetKeyboard";

/** One height for every state, so that neither the stepper nor Confirm moves under a finger. */
const SHEET_HEIGHT = 800;
const SNAP_POINTS = ["100%"];
const SLIDE = { duration: 120, easing: Easing.out(Easing.cubic) };

export const CloseSheet = createContext(() => {});

interface SheetProps {
  label: string;
  /** False while another screen covers the sheet. */
  active: boolean;
  onClosed: () => void;
  children: ReactNode;
}

/** A modal bottom sheet. Only its handle drags it, so that holding a stepper button never moves it. */
export function Sheet({ label, active, onClosed, children }: SheetProps) {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const dialog = useRef<View>(null);
  // The contents are drawn while the sheet is measured and slides, instead of holding both up.
  const isFilled = useDeferredValue(true, false);
  const [isClosing, setClosing] = useState(false);
  const close = useCallback(() => setClosing(true), []);

  // A timer and not the slide's end: a sheet that is still being measured ignores `close`.
  useEffect(() => {
    if (!isClosing) return;
    sheet.current?.close();
    const timer = setTimeout(onClosed, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isClosing, onClosed]);
  useDialogKeys(dialog, active && isFilled, close);

  const index = useSharedValue(-1);
  const fading = useAnimatedStyle(() => ({ opacity: interpolate(index.get(), [-1, 0], [0, 1], "clamp") }));
  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fading]}>
        {/* The second tap of a double tap on "Order gas" lands here, before the sheet is up. */}
        <Pressable tabIndex={-1} onPress={() => index.get() > -0.5 && close()} style={layout.fill} />
      </Animated.View>
      <View style={[layout.fill, layout.readable, styles.passThrough]}>
        <BottomSheet
          ref={sheet}
          animatedIndex={index}
          snapPoints={SNAP_POINTS}
          topInset={Math.max(insets.top + space.sm, height - SHEET_HEIGHT * fontScale)}
          animationConfigs={SLIDE}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enablePanDownToClose
          // Room to overdrag is hidden overflow, which a browser scrolls into view when the focus moves.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBehavior="extend"
          handleComponent={Handle}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={close}
        >
          {isFilled ? (
            <View
              ref={dialog}
              role="dialog"
              aria-modal
              aria-label={label}
              tabIndex={-1}
              onAccessibilityEscape={close}
              style={styles.dialog}
            >
              <CloseSheet value={close}>{children}</CloseSheet>
            </View>
          ) : (
            <View style={styles.dialog} />
          )}
        </BottomSheet>
      </View>
    </>
  );
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  passThrough: { pointerEvents: "box-none" },
  dialog: { flex: 1, backgroundColor: colors.card, outlineWidth: 0, outlineStyle: "solid" },
  handle: {
    alignItems: "center",
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: {
    width: space.xxl,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.neutral.border,
  },
});
