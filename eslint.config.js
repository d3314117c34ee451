import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

/** Imports run one way; each layer lists what it must not reach. */
const forbid = (files, ...patterns) => ({
  files,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
});
const frontend = { group: ["**/frontend/**", "@/*", "react", "react-native"], message: "Phone code." };
const backend = { group: ["**/backend/**", "node:*"], message: "Server code." };
const below = (...group) => ({ group, allowTypeImports: true, message: "Imports run one way." });

export default defineConfig([
  globalIgnores(["**/dist/", ".data/", "**/.expo/", "frontend/android/", "frontend/ios/", "test-results/"]),
  expoConfig,
  {
    // The compiler and the bundlers already check that imports resolve, and these rules parse all of node_modules.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "named",
        "namespace",
        "default",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/array-type": "off" },
  },
  { files: ["*.js", "scripts/**", "tests/**", "frontend/*.js"], languageOptions: { globals: globals.node } },
  { files: ["tests/frontend/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["backend/**", "tests/{backend,e2e,bench,faults}/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  {
    files: ["frontend/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name='useEffectEvent']",
          message: "React 19.2 never updates an effect event here: it would keep the first render's props.",
        },
      ],
    },
  },

  forbid(["domain/**/*.ts"], frontend, backend),
  forbid(["backend/**/*.ts"], frontend),
  forbid(["backend/app/routers/**/*.ts"], frontend, below("**/db/**", "drizzle-orm")),
  forbid(
    ["backend/app/services/**/*.ts"],
    frontend,
    below("**/routers/**", "**/jobs/**", "**/cli/**", "fastify"),
  ),
  forbid(
    ["backend/app/{db,gateways}/**/*.ts"],
    frontend,
    below("**/routers/**", "**/services/**", "**/cli/**"),
  ),
  forbid(["frontend/{app,components}/**/*.{ts,tsx}"], backend, below("@/lib/api/*", "axios")),
  forbid(["frontend/hooks/**/*.{ts,tsx}"], backend, below("@/app/*", "@/components/*", "axios")),
  forbid(["frontend/lib/**/*.{ts,tsx}"], backend, below("@/app/*", "@/components/*", "@/hooks/*")),
]);
