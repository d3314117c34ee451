import { execFile } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync, statSync, symlinkSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { promisify } from "node:util";
import { beforeAll, describe, expect, test } from "vitest";
import { scratchFolder } from "../support/scratch-folder";

const TIME_LIMIT_MS = 30 * 60_000;
const SERVER_URL = "https://gas.example.com";
const read = (...path) => readFileSync(join(...path), "utf8");

function expo(cwd, ...args) {
  const env = {
    ...process.env,
    NODE_ENV: undefined,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: SERVER_URL,
  };
  return promisify(execFile)(process.execPath, [resolve("node_modules/expo/bin/cli"), ...args], { cwd, env });
}

const exported = scratchFolder();

test.each(["ios", "android"])("the app bundles for %s", { timeout: TIME_LIMIT_MS }, async (platform) => {
  const output = join(exported, platform);
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await expo("frontend", "export", "--platform", platform, "--output-dir", output, ...bytecode);

  const { bundle, assets } = JSON.parse(read(output, "metadata.json")).fileMetadata[platform];
  expect(read(output, bundle).includes(SERVER_URL), "the bundle holds the server's address").toBe(true);
  const files = new Set([bundle, ...assets.map(({ path }) => path)]);
  const bytes = [...files].reduce((sum, file) => sum + statSync(join(output, file)).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of code and assets`);
});

describe("the generated native projects", () => {
  // Generating them rewrites package.json, so it happens in a copy.
  const copy = scratchFolder();
  const app = join(copy, "frontend");
  let ios;

  beforeAll(async () => {
    const filter = (path) => !["android", "ios", ".expo"].includes(basename(path));
    cpSync("frontend", app, { recursive: true, filter });
    symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
    await expo(app, "prebuild", "--no-install");
    const project = readdirSync(join(app, "ios")).find((name) => name.endsWith(".xcodeproj"));
    ios = join(app, "ios", basename(project, ".xcodeproj"));
  }, TIME_LIMIT_MS);

  test("Android asks only for what the app uses, counting what its libraries add", () => {
    const libraries = Object.keys(JSON.parse(read(app, "package.json")).dependencies);
    const manifests = [join(app, "android/app"), ...libraries.map((name) => `node_modules/${name}/android`)]
      .map((folder) => join(folder, "src/main/AndroidManifest.xml"))
      .filter((file) => existsSync(file));
    const tags = manifests.flatMap((file) => read(file).match(/<uses-permission[^>]*>/g) ?? []);
    const nameIn = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);

    expect([...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  test("iOS asks only for the location while in use, and says why in both languages", () => {
    expect(read(ios, "Info.plist").match(/NS\w+UsageDescription/g)).toEqual([
      "NSLocationWhenInUseUsageDescription",
    ]);
    expect(read(ios, "Supporting/es.lproj/InfoPlist.strings")).toMatch(/WhenInUse.*ubicación/);
    expect(read(ios, "Supporting/en.lproj/InfoPlist.strings")).toMatch(/WhenInUse.*your location/);
  });
});
