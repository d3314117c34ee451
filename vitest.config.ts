import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    dir: "tests",
    include: ["**/*.test.ts"],
    // Jest runs the first. The others need more than a checkout, and run with `--dir tests/<name>`.
    exclude: ["frontend/**", "outside/**", "release/**", "faults/**"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
