// Cuts the bundled fonts down to the glyphs that the app needs, which saves about 2 MB.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";

const ICON_SET_DIRECTORY = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const INTER_DIRECTORY = "node_modules/@expo-google-fonts/inter";
const OUTPUT_DIRECTORY = "assets/generated";

// Latin letters, punctuation, currencies, arrows and mathematics. The system font draws the rest.
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x2000, 0x22ff],
];

async function writeSubset(sourcePath, codePoints, fileName) {
  const font = await subsetFont(readFileSync(sourcePath), String.fromCodePoint(...codePoints));
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, font);
}

async function writeTextFonts() {
  const codePoints = TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const weight of ["500Medium", "600SemiBold", "700Bold"]) {
    const fileName = `Inter_${weight}.ttf`;
    await writeSubset(`${INTER_DIRECTORY}/${weight}/${fileName}`, codePoints, fileName);
  }
}

/** Keeps the MaterialCommunityIcons that src/ names with the "mci:" prefix. */
async function writeIconFont() {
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

  writeFileSync(`${OUTPUT_DIRECTORY}/materialIcons.json`, JSON.stringify(glyphs));
  const sourcePath = `${ICON_SET_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`;
  await writeSubset(sourcePath, Object.values(glyphs), "materialIcons.ttf");
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await writeTextFonts();
await writeIconFont();
