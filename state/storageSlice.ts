import {
  type AppData,
  getReferencedPhotoNames,
  SECTION_NAMES,
  type SectionName,
  STARTUP_SECTION_NAMES,
} from "@/domain/appData";
import { createDatabase } from "@/storage/database";
import { cleanUpStorage } from "@/storage/launchCleanup";

import type { SliceContext } from "./appState";

export type LoadStatus = "loading" | "loaded" | "failed";

export interface StorageSlice {
  loadStatuses: Partial<Record<SectionName, LoadStatus>>;
  /** True while a change exists only in memory because its write failed. */
  hasWriteError: boolean;
  quarantinedCount: number;
  /** Loads those of `names` that are neither loaded nor loading. Never rejects. */
  loadSections(names: readonly SectionName[]): Promise<void>;
  loadStartupSections(): Promise<void>;
  /** Loads every other section, then removes files and keys that nothing refers to. */
  loadDeferredSections(): Promise<void>;
  /** Applies `changes` at once. Resolves to true when they are stored, and false if that failed. */
  commitData(changes: Partial<AppData>): Promise<boolean>;
  flushChanges(): Promise<boolean>;
  /** Replaces every section, in storage and then in memory. A rejection changes neither. */
  replaceData(data: AppData): Promise<void>;
  dismissQuarantineNotice(): void;
}

/** Returns the combined status of `names`: any failure first, then any unfinished load. */
export function getLoadStatus(
  { loadStatuses }: Pick<StorageSlice, "loadStatuses">,
  names: readonly SectionName[],
): LoadStatus {
  if (names.some((name) => loadStatuses[name] === "failed")) return "failed";
  return names.every((name) => loadStatuses[name] === "loaded") ? "loaded" : "loading";
}

export function createStorageSlice({ services, getState, setState }: SliceContext): StorageSlice {
  const database = createDatabase(services);
  const sectionLoads = new Map<SectionName, Promise<void>>();

  function withStatus(name: SectionName, status: LoadStatus): StorageSlice["loadStatuses"] {
    return { ...getState().loadStatuses, [name]: status };
  }

  async function loadSection(name: SectionName): Promise<void> {
    setState({ loadStatuses: withStatus(name, "loading") });
    const content = await database.loadSection(name).catch(() => null);
    if (!content) {
      sectionLoads.delete(name);
      setState({ loadStatuses: withStatus(name, "failed") });
      return;
    }
    setState({
      [name]: content.data,
      loadStatuses: withStatus(name, "loaded"),
      quarantinedCount: getState().quarantinedCount + content.quarantinedCount,
    });
    if (content.quarantinedCount > 0) await flushChanges();
  }

  async function loadSections(names: readonly SectionName[]): Promise<void> {
    for (const name of names) {
      if (!sectionLoads.has(name)) sectionLoads.set(name, loadSection(name));
    }
    await Promise.all(names.map((name) => sectionLoads.get(name)));
  }

  async function flushChanges(): Promise<boolean> {
    const isSaved = await database.flushChanges(getState).then(
      () => true,
      () => false,
    );
    if (getState().hasWriteError === isSaved) setState({ hasWriteError: !isSaved });
    return isSaved;
  }

  function assertLoaded(names: readonly SectionName[]): void {
    if (getLoadStatus(getState(), names) !== "loaded") {
      throw new Error(`Cannot write sections before they are loaded: ${names.join(", ")}`);
    }
  }

  function getSavedPhotoNames(): Set<string> | null {
    const state = getState();
    const isComplete = getLoadStatus(state, SECTION_NAMES) === "loaded" && !state.hasWriteError;
    return isComplete ? getReferencedPhotoNames(state) : null;
  }

  return {
    loadStatuses: {},
    hasWriteError: false,
    quarantinedCount: 0,
    loadSections,
    flushChanges,

    loadStartupSections: () => loadSections(STARTUP_SECTION_NAMES),

    async loadDeferredSections() {
      await loadSections(SECTION_NAMES.filter((name) => !STARTUP_SECTION_NAMES.includes(name)));
      // A failed cleanup loses nothing, and the next launch repeats it.
      await cleanUpStorage(database, services.fileStorage, getSavedPhotoNames).catch(() => null);
    },

    commitData(changes) {
      const state = getState();
      const changedNames = SECTION_NAMES.filter(
        (name) => name in changes && changes[name] !== state[name],
      );
      assertLoaded(changedNames);
      setState(changes);
      for (const name of changedNames) database.markChanged(name, state[name], getState()[name]);
      return flushChanges();
    },

    async replaceData(data) {
      assertLoaded(SECTION_NAMES);
      try {
        await database.replaceData(data);
        const sections = Object.fromEntries(SECTION_NAMES.map((name) => [name, data[name]]));
        setState({ ...sections, hasWriteError: false });
      } finally {
        // The next launch repeats a failed removal.
        await database.removeUnusedGenerations().catch(() => null);
      }
    },

    dismissQuarantineNotice: () => setState({ quarantinedCount: 0 }),
  };
}
