import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import type { Photo } from "@/services/photoLibrary";

/** Returns a function that opens the system picker. It resolves to no photos on any refusal. */
export function usePhotoPicker(): (maxPhotoCount: number) => Promise<Photo[]> {
  const { photoLibrary, systemSettings } = useServices();
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const showToast = useAppStore((state) => state.showToast);

  function offerLimitedPicker(): Promise<boolean> {
    return requestConfirmation({
      title: "Photo access is off",
      message: "You can still choose photos. Mornleaf sees only the ones you pick.",
      confirmLabel: "Choose photos",
      secondaryAction: { label: "Open Settings", onPress: () => systemSettings.openAppSettings() },
    });
  }

  async function openPicker(maxPhotoCount: number): Promise<Photo[]> {
    const shouldOpen = !(await photoLibrary.isAccessDenied()) || (await offerLimitedPicker());
    return shouldOpen ? photoLibrary.pickPhotos(maxPhotoCount) : [];
  }

  return function pickPhotos(maxPhotoCount) {
    return openPicker(maxPhotoCount).catch(() => {
      showToast({ message: "Your photos couldn’t be opened. Please try again." });
      return [];
    });
  };
}
