// Cuts the 1.3 MB MaterialCommunityIcons font down to the "mci:" names that src/ uses.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";

const ICON_SET_DIRECTORY = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const OUTPUT_DIRECTORY = "assets/generated";

const sourceText = readdirSync("src", { recursive: true })
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => readFileSync(`src/${path}`, "utf8"))
  .join("\n");
const usedNames = new Set(sourceText.match(/(?<="mci:)[\w-]+/g));

const allGlyphs = JSON.parse(
  readFileSync(`${ICON_SET_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`),
);
const glyphs = Object.fromEntries(
  Object.entries(allGlyphs).filter(([name]) => usedNames.has(name)),
);
const font = await subsetFont(
  readFileSync(`${ICON_SET_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
  String.fromCodePoint(...Object.values(glyphs)),
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/materialIcons.json`, JSON.stringify(glyphs));
writeFileSync(`${OUTPUT_DIRECTORY}/materialIcons.ttf`, font);
