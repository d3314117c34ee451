import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

/** Imports run one way; each layer lists what it must not reach. */
const forbid = (files, ...patterns) => ({
  files,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
});
const frontend = { group: ["**/frontend/**", "@/*", "react", "react-native"], message: "Phone code." };
const backend = { group: ["**/backend/**", "node:*", "drizzle-orm", "fastify"], message: "Server code." };
const below = (...group) => ({ group, allowTypeImports: true, message: "Imports run one way." });
const tests = { group: ["**/tests/**"], message: "Test code." };
/** `folders` are those of backend/app that the layer must not reach, as a regular expression. */
const serverLayer = (layer, folders, ...packages) =>
  forbid([`backend/app/${layer}/**/*.ts`], frontend, tests, {
    regex: [`^(\\.\\./)+(${folders})`, ...packages.map((name) => `^${name}(/|$)`)].join("|"),
    allowTypeImports: true,
    message: "Imports run one way.",
  });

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
  forbid(["backend/**/*.ts"], frontend, tests),
  serverLayer("{routers,jobs}", "cli|demo|db|sockets", "drizzle-orm"),
  serverLayer("{http,sockets}", "cli|demo|jobs"),
  serverLayer("services", "cli|demo|jobs|routers|sockets|http/", "fastify"),
  serverLayer("{db,gateways}", "cli|demo|jobs|routers|sockets|http/|services"),
  serverLayer("{lib,config}", "cli|demo|jobs|routers|sockets|http/|services|db|gateways"),
  forbid(["frontend/{app,components}/**/*.{ts,tsx}"], backend, below("@/lib/api/*", "axios")),
  forbid(["frontend/hooks/**/*.{ts,tsx}"], backend, below("@/app/*", "@/components/*", "axios")),
  forbid(["frontend/lib/**/*.{ts,tsx}"], backend, below("@/app/*", "@/components/*", "@/hooks/*")),
]);
