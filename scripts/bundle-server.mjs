import { build } from "tsdown";

await build({
  config: false,
  entry: "backend/app/cli/main.ts",
  outDir: process.argv[2] ?? "dist/server",
  platform: "node",
  target: "node20.19",
  fixedExtension: false,
  dts: false,
  // Our own workspaces go in the bundle; the libraries stay in node_modules.
  deps: { alwaysBundle: [/^@gas-delivery\//], onlyBundle: [] },
  copy: ["backend/app/db/migrations"],
  logLevel: "warn",
});
