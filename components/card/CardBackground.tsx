import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/contexts/ServicesContext";
import { getSceneryDrawing } from "@/domain/card/cardBackground";
import { isSceneryId } from "@/domain/card/cardStyle";

import Scenery from "./Scenery";

type Props = {
  /** A scenery id, or the file name of a photo. */
  background: string;
  isShaded?: boolean;
};

export default function CardBackground({ background, isShaded = false }: Props): ReactElement {
  const { fileStorage } = useServices();
  return (
    <>
      <Scenery drawing={getSceneryDrawing(background, isShaded)} />
      {!isSceneryId(background) && (
        <Image
          source={{ uri: fileStorage.getFileUri("photos", background) }}
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
