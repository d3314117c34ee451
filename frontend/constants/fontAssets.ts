import { FontDisplay, type FontSource } from "expo-font";

/** For `useFonts`. The icon font loads itself with the first icon. */
export const fontAssets: Record<string, FontSource> = {
  "NunitoSans-Regular": { uri: require("../assets/fonts/NunitoSans-Regular.ttf"), display: FontDisplay.SWAP },
  "NunitoSans-Bold": { uri: require("../assets/fonts/NunitoSans-Bold.ttf"), display: FontDisplay.SWAP },
};
