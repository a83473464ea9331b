import { useServices } from "@/contexts/ServicesContext";
import { useAppStore } from "@/contexts/StoreContext";
import type { Photo } from "@/services/photoLibrary";

/** Returns a function that opens the system picker. It resolves to no photos on any refusal. */
export function usePhotoPicker(): (maxPhotoCount: number) => Promise<Photo[]> {
  const { photoLibrary, systemSettings } = useServices();
  const requestConfirmation = useAppStore((state) => state.requestConfirmation);
  const showToast = useAppStore((state) => state.showToast);

  return async function pickPhotos(maxPhotoCount) {
    const result = await photoLibrary.pickPhotos(maxPhotoCount).catch(() => null);
    if (result?.status === "picked") return result.photos;
    if (result === null)
      showToast({ message: "Your photos couldn’t be opened. Please try again." });
    if (result?.status === "denied") {
      const isConfirmed = await requestConfirmation({
        title: "Photo access is off",
        message: "Allow Mornleaf to use the photos you choose, in Settings.",
        confirmLabel: "Open Settings",
      });
      if (isConfirmed) await systemSettings.openAppSettings();
    }
    return [];
  };
}
