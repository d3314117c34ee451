import { Image } from "react-native";
import { badgeSize } from "@/constants/spacing";

const mark = require("../../assets/images/mark.png");

/** The flame over a stationary tank. An image, so that the first screen needs no SVG library. */
export function BrandMark({ size = badgeSize.hero }: { size?: number }) {
  return <Image aria-hidden alt="" source={mark} style={{ width: size, height: size }} />;
}
