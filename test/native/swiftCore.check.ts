import { type Font, openSync } from "fontkit";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { FONT_FAMILIES } from "@/constants/fonts";
import { getFontFilePath } from "@/scripts/fontFiles";

import { defineCoreChecks } from "./coreChecks";
import { EXTENSION_DIRECTORY, findFiles, readText, runCommand } from "./projectFiles";

function getPostScriptName(fontFamily: string) {
  return (openSync(getFontFilePath(fontFamily)) as Font).postscriptName;
}

function runHarness(directory: string) {
  const coreFiles = findFiles(path.join(EXTENSION_DIRECTORY, "Core"), ".swift");
  runCommand("swiftc", ["-typecheck", "-warnings-as-errors", ...coreFiles]);
  // `swift` compiles and runs a single file in one step, wherever its runtime is installed.
  const scriptPath = path.join(directory, "main.swift");
  const sources = [...coreFiles, "test/native/harness/main.swift"].map((file) => readText(file));
  writeFileSync(scriptPath, sources.join("\n"));
  runCommand("swift", [scriptPath, directory]);
}

defineCoreChecks({
  language: "Swift",
  runHarness,
  expectedFontNames: Object.fromEntries(
    Object.entries(FONT_FAMILIES).map(([face, family]) => [face, getPostScriptName(family)]),
  ),
  changeTimeCount: Infinity,
});
