import { CrewTrackPanel } from "../crews/index.js";
import { PdfSheetPanel } from "../pdf-maps/index.js";

/** The component of each panel name that `openPanel` accepts. It receives the parameters as props. */
export const PANELS = {
  crewTrack: CrewTrackPanel,
  "pdf-sheet": PdfSheetPanel,
};
