import createIconSet from "@expo/vector-icons/createIconSet";
import { memo } from "react";
import { View } from "react-native";
import glyphs from "@/assets/fonts/icon-glyphs.json";
import { iconSize } from "@/constants/spacing";
import { textColors, type TextTone } from "./Text";

const Glyph = createIconSet(glyphs, "app-icons", require("../../assets/fonts/Icons.ttf"));

/** MaterialCommunityIcons names; `assets/README.md` says how to add one. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: TextTone;
}

/** Decorative: the text or control beside it carries the meaning. The box holds its place while the font loads. */
export const Icon = memo(function Icon({ name, size = "md", tone = "brand" }: IconProps) {
  const side = iconSize[size];
  return (
    <View aria-hidden style={{ minWidth: side, minHeight: side }}>
      <Glyph name={name} size={side} color={textColors[tone]} style={{ lineHeight: side }} />
    </View>
  );
});
