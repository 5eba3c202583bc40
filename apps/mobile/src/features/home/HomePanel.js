import { Dock } from "../../ui/index.js";
import { MapOverlay } from "../map/index.js";
import { PositionReadout } from "../position/index.js";

/** The header and dock shown while no other panel is open. */
export function HomePanel() {
  return <MapOverlay footer={<Dock readout={<PositionReadout />} />} />;
}
