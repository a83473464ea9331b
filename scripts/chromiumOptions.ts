import type { LaunchOptions } from "@playwright/test";
import { execFileSync } from "node:child_process";

/** Launches CHROMIUM_PATH if it is set, and otherwise the `chromium` on PATH. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
