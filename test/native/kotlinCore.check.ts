import path from "node:path";

import { FONT_FAMILIES } from "@/constants/fonts";

import { defineCoreChecks } from "./coreChecks";
import { findFiles, KOTLIN_MODULE_DIRECTORY, runCommand } from "./projectFiles";

/** The default is the path of Debian's libgoogle-gson-java. */
const GSON_JAR = process.env.GSON_JAR ?? "/usr/share/java/gson.jar";
const MAIN_CLASS = "app.mornleaf.widgetbridge.core.MainKt";

function runHarness(directory: string) {
  const coreFiles = findFiles(path.join(KOTLIN_MODULE_DIRECTORY, "core"), ".kt");
  const sourceFiles = [...coreFiles, "test/native/harness/Main.kt"];
  const jarPath = path.join(directory, "harness.jar");
  runCommand("kotlinc", ["-Werror", "-classpath", GSON_JAR, "-d", jarPath, ...sourceFiles]);
  const classPath = [jarPath, GSON_JAR].join(path.delimiter);
  runCommand("kotlin", ["-classpath", classPath, MAIN_CLASS, directory]);
}

defineCoreChecks({
  language: "Kotlin",
  runHarness,
  expectedFontNames: Object.fromEntries(
    Object.entries(FONT_FAMILIES).map(([face, family]) => [face, `${family}.ttf`]),
  ),
  changeTimeCount: 1,
});
