import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useGoBack } from "../../../ui/index.js";
import { useOpenSheet } from "../display/use-open-sheet.js";
import { useConversionFailure, usePdfMap } from "../pdf-map-instances.js";
import { ConversionFailure } from "./ConversionFailure.js";
import { ConversionOffer } from "./ConversionOffer.js";
import { ConversionProgress } from "./ConversionProgress.js";

/** A sheet's conversion. With `next=open`, the sheet opens on the map as soon as its overview exists. */
export function PdfProgressScreen() {
  const { pdfMapId, next } = useLocalSearchParams();
  const pdfMap = usePdfMap(pdfMapId);
  const failure = useConversionFailure(pdfMapId);
  const isFocused = useIsFocused();
  const openSheet = useOpenSheet();
  const goBack = useGoBack();

  const isReadyToOpen = next === "open" && Boolean(pdfMap?.detail);
  const isFinished = isReadyToOpen || !pdfMap;
  const leaveScreen = useEffectEvent(() =>
    isReadyToOpen ? openSheet(pdfMapId) : goBack(),
  );

  useEffect(() => {
    if (isFocused && isFinished) leaveScreen();
  }, [isFocused, isFinished]);

  if (!pdfMap) return null;
  if (failure) return <ConversionFailure failure={failure} pdfMap={pdfMap} />;
  if (pdfMap.detail === "overview" && !pdfMap.conversion && !isReadyToOpen)
    return <ConversionOffer pdfMap={pdfMap} />;
  return <ConversionProgress pdfMap={pdfMap} />;
}
