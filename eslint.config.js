const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// A layer may import only the layers after it.
const LAYERS = ["app", "modules", "domain", "services", "shared"];

function restrictImports(layer, directories) {
  return {
    files: [`src/${layer}/**`],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^(\\.\\./)+(${[...directories, "dev", "test"].join("|")})/`,
              message: `Imports run one way: ${LAYERS.join(" → ")}. Screens call hooks.`,
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["server/", "test-results/", "**/dist/", "**/.expo/", "**/*.generated.d.ts"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // The compiler checks these, and they parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["src/**"], ignores: ["src/shared/utils/logger.ts"], rules: { "no-console": "error" } },
  restrictImports("app", []),
  restrictImports("modules", ["app", "services"]),
  restrictImports("domain", ["app", "modules"]),
  restrictImports("services", ["app", "modules", "domain"]),
  restrictImports("shared", ["app", "modules", "domain", "services"]),
]);
