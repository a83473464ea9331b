import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

export const EXTENSION_DIRECTORY = "targets/widget";
export const SWIFT_MODULE_DIRECTORY = "modules/widget-bridge/ios";
export const KOTLIN_MODULE_DIRECTORY =
  "modules/widget-bridge/android/src/main/java/app/mornleaf/widgetbridge";

export function readText(...pathSegments: string[]) {
  return readFileSync(path.join(...pathSegments), "utf8");
}

/** Returns the paths of the source files under `directory` whose names end with `suffix`. */
export function findFiles(directory: string, suffix: string) {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(suffix) && !name.split(path.sep).includes("build"))
    .map((name) => path.join(directory, name))
    .sort();
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

/** Returns the relative path of an empty, Git-ignored directory. */
export function createOutputDirectory(name: string) {
  const directory = path.join("build/native", name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Returns the standard output of `command`, or throws with both of its output streams. */
export function runCommand(command: string, args: string[], cwd = ".") {
  const result = spawnSync(command, args, { cwd, encoding: "utf8" });
  if (result.error) {
    throw new Error(`Cannot run ${command} (see docs/native.md): ${result.error.message}`);
  }
  if (result.status !== 0) {
    throw new Error(`${command} exited with ${result.status}:\n${result.stdout}${result.stderr}`);
  }
  return result.stdout;
}
