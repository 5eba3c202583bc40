import ArrowLeft from "lucide-react-native/icons/arrow-left";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { Banner, Dock, Subtitle } from "../../../ui/index.js";
import {
  MapHeader,
  MapOverlay,
  useMapCamera,
  usePanels,
} from "../../map/index.js";
import { PositionReadout, usePosition } from "../../position/index.js";
import { getDatumWarning } from "../datum-warning.js";
import { PdfMapMenu } from "../library/PdfMapMenu.js";
import { OffsetLine } from "../OffsetBadge.js";
import { usePdfMap } from "../pdf-map-instances.js";
import { measureOffset } from "../sheet-geometry.js";
import { formatScale, joinDetails } from "../sheet-text.js";
import { useStrings } from "../strings.js";
import { DetailNotice } from "./DetailNotice.js";
import { SheetControls } from "./SheetControls.js";
import { fitSheet } from "./fit-sheet.js";

/** The panel "pdfSheet": one sheet fitted between its header and its controls. */
export function PdfSheetPanel({ pdfMapId }) {
  const pdfMap = usePdfMap(pdfMapId);
  const { closePanel } = usePanels();

  useEffect(() => {
    if (!pdfMap) closePanel();
  }, [pdfMap, closePanel]);

  return pdfMap ? <OpenedSheet pdfMap={pdfMap} onClose={closePanel} /> : null;
}

function OpenedSheet({ pdfMap, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const camera = useMapCamera();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const datumWarning = getDatumWarning(pdfMap.viewport);

  const handleFit = () => fitSheet(camera, pdfMap);
  const handleOpen = useEffectEvent(handleFit);
  useEffect(() => {
    handleOpen();
  }, []);

  function openLibrary() {
    onClose();
    router.push("/pdf-maps");
  }

  return (
    <>
      <MapOverlay
        header={
          <MapHeader
            title={pdfMap.name}
            subtitle={<SheetStatus viewport={pdfMap.viewport} />}
            buttonIcon={ArrowLeft}
            buttonLabel={t("sheet.back")}
            onButtonPress={openLibrary}
            titleIcon={EllipsisVertical}
            onTitlePress={() => setIsMenuOpen(true)}
          />
        }
        notices={
          <>
            {datumWarning && (
              <Banner
                floating
                title={t(`datumWarning.${datumWarning}.summary`)}
              />
            )}
            <DetailNotice pdfMap={pdfMap} />
          </>
        }
        footer={
          <Dock readout={<PositionReadout />}>
            <SheetControls pdfMap={pdfMap} onFit={handleFit} onDone={onClose} />
          </Dock>
        }
      />
      <PdfMapMenu
        pdfMap={pdfMap}
        isOpen={isMenuOpen}
        isOverMap
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

function SheetStatus({ viewport }) {
  const { fix } = usePosition();
  if (!fix)
    return (
      <Subtitle>
        {joinDetails(formatScale(viewport), viewport.crs.datumName)}
      </Subtitle>
    );
  return <OffsetLine offset={measureOffset(viewport, fix)} />;
}
