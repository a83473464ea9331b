/** Exports the iOS and Android bundles, and fails if either holds a file from dev/ or test/. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1024 / 1024).toFixed(2)} MB`;
}

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  assert(mapName, `Expected a source map in ${bundleDirectory}`);
  const mapPath = path.join(bundleDirectory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] };
  assert(sources.includes("/app/App.tsx"), `Expected /app/App.tsx in the ${platform} sources`);
  const developmentSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  assert.deepEqual(developmentSources, [], `Development code is in the ${platform} bundle`);
  const bundleSize = statSync(mapPath.replace(/\.map$/, "")).size;
  console.log(`${platform}: ${sources.length} modules, ${formatMegabytes(bundleSize)}`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
execFileSync(
  "npm",
  [
    "run",
    "-s",
    "expo:offline",
    "--",
    "export",
    "--source-maps",
    ...platformArguments,
    ...bytecodeArguments,
  ],
  { stdio: "inherit" },
);
PLATFORMS.forEach(checkBundle);
