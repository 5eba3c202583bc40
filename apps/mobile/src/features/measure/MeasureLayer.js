import { useActivePanel } from "../map/index.js";
import { SketchLayer } from "../sketch/index.js";
import { useMeasurement } from "./use-measurement.js";

/** The measurement on the map, while the Measure panel is open. */
export function MeasureLayer() {
  const panel = useActivePanel();
  const { sketch, changeSketch } = useMeasurement();

  if (panel?.name !== "measure") return null;
  return <SketchLayer sketch={sketch} onChange={changeSketch} labelsEveryLeg />;
}
