import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OrderSheetScreen } from "../ordering/OrderSheetScreen";

/** The gesture root is here, and not around the app, so that its library loads with the sheet. */
export function OrderSheetRoute() {
  return (
    <GestureHandlerRootView>
      <OrderSheetScreen />
    </GestureHandlerRootView>
  );
}
