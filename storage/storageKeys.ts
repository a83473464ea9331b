import type { SectionName } from "@/domain/appData";

const FORMAT_VERSION = 1;
const ROOT_PREFIX = `mornleaf:v${FORMAT_VERSION}:`;

/** Holds the number of the generation in use. Without it, the generation is 0. */
export const GENERATION_POINTER_KEY = `${ROOT_PREFIX}current`;
export const GENERATIONS_PREFIX = `${ROOT_PREFIX}generation:`;
export const QUARANTINE_PREFIX = `${ROOT_PREFIX}quarantine:`;

export function getGenerationPrefix(generation: number): string {
  return `${GENERATIONS_PREFIX}${generation}:`;
}

/** A value of the section is stored under this prefix followed by its group key. */
export function getSectionPrefix(generation: number, sectionName: SectionName): string {
  return `${getGenerationPrefix(generation)}${sectionName}:`;
}

export function getIndexKey(generation: number, sectionName: SectionName): string {
  return `${getGenerationPrefix(generation)}index:${sectionName}`;
}
