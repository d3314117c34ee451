// Cuts the icon font and Nunito Sans down to what the app draws. Run it after editing icon-names.txt.
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const { resolve } = createRequire(new URL("../frontend/package.json", import.meta.url));
const asset = (name) => new URL(`../frontend/assets/fonts/${name}`, import.meta.url);
const vendored = (path) => resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`);
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function cut(source, name, codePoints) {
  const text = String.fromCodePoint(...codePoints);
  const font = await subsetFont(await readFile(source), text, { targetFormat: "sfnt" });
  await writeFile(asset(name), font);
  console.log(`${name}: ${font.length} bytes`);
}

const allGlyphs = JSON.parse(await readFile(vendored("glyphmaps/MaterialCommunityIcons.json"), "utf8"));
const names = (await readFile(asset("icon-names.txt"), "utf8")).trim().split(/\s+/).sort();
const unknown = names.filter((name) => !(name in allGlyphs));
if (unknown.length > 0) throw new Error(`Not in MaterialCommunityIcons: ${unknown.join(", ")}`);

const glyphs = Object.fromEntries(names.map((name) => [name, allGlyphs[name]]));
await writeFile(asset("icon-glyphs.json"), `${JSON.stringify(glyphs, null, 2)}\n`);
await cut(vendored("Fonts/MaterialCommunityIcons.ttf"), "Icons.ttf", Object.values(glyphs));

const punctuation = [..."–—‘’“”•…‹›−≈€"].map((mark) => mark.codePointAt(0));
const latin = [...range(0x20, 0x7e), ...range(0xa0, 0xff), ...punctuation];
for (const [weight, name] of [
  ["400Regular", "Regular"],
  ["700Bold", "Bold"],
]) {
  const source = resolve(`@expo-google-fonts/nunito-sans/${weight}/NunitoSans_${weight}.ttf`);
  await cut(source, `NunitoSans-${name}.ttf`, latin);
}
