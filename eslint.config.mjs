import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const testFiles = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

/** Forbids `files` to import values from `directories`, and anything from dev/ or test/. */
const restrictImports = (files, directories) => ({
  files,
  ignores: testFiles,
  rules: {
    "@typescript-eslint/no-restricted-imports": [
      "error",
      {
        paths: [
          {
            name: "lucide-react-native",
            message: "The barrel adds 2 MB; import lucide-react-native/icons/<name>.",
            allowTypeImports: true,
          },
        ],
        patterns: [
          { regex: "^(@|\\.)/(dev|test|e2e)(/|$)", message: "Production code must not import it." },
          { regex: "^\\.\\./", message: "Use the @/ prefix outside the current directory." },
          ...directories.map((directory) => ({
            regex: `^@/${directory}(/|$)`,
            message: "docs/architecture.md gives the direction of imports.",
            allowTypeImports: true,
          })),
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores([
    "**/.expo",
    "android",
    "ios",
    "build",
    "dev/dist",
    "test-results",
    "api/schema.ts",
  ]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "A double tap opens two screens; use router.navigate.",
        },
      ],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  restrictImports(["*.{ts,tsx}", "app/**"], []),
  restrictImports(["views/**"], ["app"]),
  restrictImports(["api/**"], ["app", "views", "components"]),
  restrictImports(["stores/**"], ["app", "views", "components", "api"]),
  restrictImports(["components/**"], ["app", "views", "api", "stores"]),
  restrictImports(
    ["{models,device,i18n,utils}/**"],
    ["app", "views", "components", "api", "stores"],
  ),
  {
    files: [...testFiles, "**/*.{js,mjs}"],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "no-restricted-properties": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __dirname: "readonly", process: "readonly" },
    },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
