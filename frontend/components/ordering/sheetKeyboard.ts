import type { RefObject } from "react";
import type { View } from "react-native";

export { BottomSheetTextInput as SheetInput } from "@gorhom/bottom-sheet";

/** On phones the navigator keeps focus in the sheet and answers Android's back button; see the web twin. */
export function useDialogKeys(_dialog: RefObject<View | null>, _active: boolean, _onEscape: () => void) {}
