import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useInstanceState } from "../../../runtime/index.js";
import { useGoBack } from "../../../ui/index.js";
import { useOpenSheet } from "../display/use-open-sheet.js";
import { getConversionQueue, usePdfMap } from "../pdf-map-instances.js";
import { ConversionFailure } from "./ConversionFailure.js";
import { ConversionOffer } from "./ConversionOffer.js";
import { ConversionProgress } from "./ConversionProgress.js";

/** A sheet's conversion. With `next=open`, the sheet opens on the map as soon as its overview exists. */
export function PdfProgressScreen() {
  const { pdfMapId, next } = useLocalSearchParams();
  const pdfMap = usePdfMap(pdfMapId);
  const failure = useInstanceState(getConversionQueue, ({ failures }) =>
    failures.find((other) => other.pdfMapId === pdfMapId),
  );
  const isFocused = useIsFocused();
  const openSheet = useOpenSheet();
  const goBack = useGoBack();

  const isReadyToOpen = next === "open" && Boolean(pdfMap?.detail);
  const isFinished = isReadyToOpen || (!pdfMap && !failure);
  const leaveScreen = useEffectEvent(() =>
    isReadyToOpen ? openSheet(pdfMapId) : goBack(),
  );

  useEffect(() => {
    if (isFocused && isFinished) leaveScreen();
  }, [isFocused, isFinished]);

  if (failure) return <ConversionFailure failure={failure} pdfMap={pdfMap} />;
  if (!pdfMap) return null;
  if (pdfMap.detail === "overview" && !pdfMap.conversion && !isReadyToOpen)
    return <ConversionOffer pdfMap={pdfMap} />;
  return <ConversionProgress pdfMap={pdfMap} />;
}
