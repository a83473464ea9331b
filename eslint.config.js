const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const COMMON = ["constants", "utils"];
const UI_BASE = [...COMMON, "assets", "domain", "services", "state"];

/** The directories that each shipped directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  constants: [],
  utils: ["constants"],
  domain: [...COMMON, "assets"],
  services: [...COMMON, "domain", "modules"],
  storage: [...COMMON, "domain", "services"],
  state: [...COMMON, "domain", "storage", "services"],
  contexts: UI_BASE,
  hooks: [...UI_BASE, "contexts"],
  components: [...UI_BASE, "contexts", "hooks"],
  app: [...UI_BASE, "contexts", "hooks", "components"],
};
const SHIPPED_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const ALL_DIRECTORIES = [...SHIPPED_DIRECTORIES, "assets", "modules", "dev", "test", "e2e"];

function createLayerConfig(directory) {
  const forbiddenDirectories = ALL_DIRECTORIES.filter(
    (name) => name !== directory && !ALLOWED_IMPORTS[directory].includes(name),
  );
  const patterns = [
    { group: ["../*"], message: "Import from another directory through the @/ alias." },
    {
      group: forbiddenDirectories.map((name) => `@/${name}/*`),
      message: `${directory}/ may import only: ${ALLOWED_IMPORTS[directory].join(", ")}.`,
    },
    { regex: "^@expo/vector-icons$", message: "The package index bundles every icon font." },
    { regex: "^date-fns$", message: "Import date-fns/<function>; the index bundles all of them." },
  ];
  if (directory !== "services") {
    patterns.push({
      group: ["@/services/device/*"],
      message: "Only an entry point imports a service implementation.",
    });
  }
  if (["domain", "storage", "state"].includes(directory)) {
    patterns.push({ regex: "^(react|expo)", message: `${directory}/ has no React or Expo code.` });
  }
  return {
    files: [`${directory}/**`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const HERMES_MESSAGE = "Hermes does not implement this API.";
const NETWORK_MESSAGE = "Shipped code makes no network request.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator"];
const NETWORK_METHODS = ["fetch", "downloadFileAsync", "createDownloadTask", "createUploadTask"];
const MISSING_INTL_APIS = ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "build/", "ios/", "android/"] },
  expoConfig,
  {
    // The type checker covers these rules, which parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "e2e/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  ...SHIPPED_DIRECTORIES.map(createLayerConfig),
  {
    files: ["index.ts", "modules/**", ...SHIPPED_DIRECTORIES.map((name) => `${name}/**`)],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Development behavior belongs in dev/." },
        { name: "crypto", message: HERMES_MESSAGE },
        { name: "Iterator", message: HERMES_MESSAGE },
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Array", property: "fromAsync", message: HERMES_MESSAGE },
        ...MISSING_INTL_APIS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { object: "Alert", property: "alert", message: "Use requestConfirmation or Dialog." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        {
          selector:
            "MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']",
          message: "Hermes does not implement iterator helpers.",
        },
      ],
    },
  },
  {
    files: ["*.js", "plugins/**", "dev/*.js", "test/**/*.js"],
    languageOptions: {
      globals: { __dirname: "readonly", jest: "readonly", beforeEach: "readonly" },
    },
  },
]);
