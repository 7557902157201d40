// Fails if the exported Android or iOS bundle holds development code or a test login.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e)\/|node_modules\/(leaflet|react-native-web)\//;
const FORBIDDEN_TEXTS = ["Bereket2027", "12345678950", "11111111110", "/dev/sms", "/dev/farmers"];

for (const platform of ["android", "ios"]) {
  const directory = path.join("dist/_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  const bundle = readFileSync(path.join(directory, bundleName));
  const { sources } = JSON.parse(readFileSync(path.join(directory, `${bundleName}.map`), "utf8"));

  if (!sources.includes("/src/services/device/nativeAdapters.ts")) {
    throw new Error(`platform=${platform}: the source map does not list the native adapters`);
  }
  const findings = [
    ...sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0)
    throw new Error(`platform=${platform}: bundle holds ${findings.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, no stand-in or test login`);
}
