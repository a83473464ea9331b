/**
 * Writes the credits of the Licenses page: every package with a file in the release bundles.
 * It reads the source maps that `npm run check:bundles` leaves in dist/.
 */
import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const FONT_PACKAGE_PREFIX = "@expo-google-fonts/";

/** Packages that are published with neither a license file nor an author. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

interface Credit {
  name: string;
  license: string;
  text: string;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content;
}

function createMitText(copyrightHolder: string): string {
  const template = readFileSync("node_modules/react/LICENSE", "utf8");
  return template.replace(/^Copyright.*$/m, `Copyright (c) ${copyrightHolder}`);
}

function getBundledPackageDirectories(): string[] {
  const sources = readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((name) => readJson<{ sources: string[] }>(path.join(BUNDLE_DIRECTORY, name)).sources);
  const directories = sources.flatMap(
    (source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  return [...new Set(directories)].map((directory) => path.join(".", directory));
}

function getCopyrightHolder({ name, author }: PackageManifest): string | undefined {
  if (META_PACKAGE_PATTERN.test(name)) return "Meta Platforms, Inc. and affiliates.";
  // A string author has the form "Name <email> (url)".
  return typeof author === "string" ? author.replace(/\s*[<(].*/, "") : author?.name;
}

function readLibraryCredit(directory: string): Credit {
  const manifest = readJson<PackageManifest>(path.join(directory, "package.json"));
  const { name, license } = manifest;
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  if (fileName)
    return { name, license, text: readFileSync(path.join(directory, fileName), "utf8") };
  const holder = getCopyrightHolder(manifest);
  assert(holder && license === "MIT", `Expected a license file or a copyright holder for ${name}`);
  return { name, license, text: createMitText(holder) };
}

function readFontCredit(directory: string): Credit {
  const { family } = readJson<{ family: string }>(path.join(directory, "metadata.json"));
  const text = readFileSync(path.join(directory, "LICENSE_FONT"), "utf8");
  assert.match(text, /SIL Open Font License, Version 1\.1/, `Unexpected license for ${family}`);
  return { name: family, license: "SIL Open Font License 1.1", text };
}

/** Joins hard-wrapped lines, so that paragraphs wrap at the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^\s*[-=]{4,}\s*$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

const texts: string[] = [];

/** Sorts `credits` by name, drops repeats, and replaces each text by its index in `texts`. */
function indexCredits(credits: Credit[]): object[] {
  return [...new Map(credits.map((credit) => [credit.name, credit])).values()]
    .sort((first, second) => first.name.localeCompare(second.name, "en"))
    .map(({ name, license, text }) => {
      const unwrappedText = unwrapParagraphs(text);
      if (!texts.includes(unwrappedText)) texts.push(unwrappedText);
      return { name, license, textIndex: texts.indexOf(unwrappedText) };
    });
}

const directories = getBundledPackageDirectories();
const fontDirectories = directories.filter((directory) => directory.includes(FONT_PACKAGE_PREFIX));
// @expo/vector-icons ships this font without its notice.
const ioniconsCredit = {
  name: "Ionicons",
  license: "MIT",
  text: createMitText("2015-present Ionic (http://ionic.io/)"),
};
const fonts = indexCredits([...fontDirectories.map(readFontCredit), ioniconsCredit]);
const libraries = indexCredits(directories.map(readLibraryCredit));
const json = JSON.stringify({ fonts, libraries, texts }, null, 2);
writeFileSync("assets/data/licenses.json", `${json}\n`);
