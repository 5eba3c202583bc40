import { renderHook } from "@testing-library/react-native";
import { useCrewPositions } from "../crews/index.js";
import { useTarget } from "./use-target.js";

jest.mock("../crews/index.js", () => ({ useCrewPositions: jest.fn() }));
jest.mock("../map-data/index.js", () => ({
  useCurrentMap: () => ({ id: "map" }),
  useMapItem: () => undefined,
}));

const CREW_PARAMS = { lat: "-33.6", lon: "150.3", userId: "ridge-2" };
const MOVED_CREW = { lat: -33.7, lon: 150.4, userId: "ridge-2" };

function renderTarget(params, crews = []) {
  useCrewPositions.mockReturnValue(crews);
  return renderHook(() => useTarget(params));
}

test("a crew is followed from where the route placed it", async () => {
  const { result } = await renderTarget(CREW_PARAMS, [MOVED_CREW]);

  expect(result.current).toMatchObject({ lat: -33.7, isMissing: false });
});

test("a crew that leaves the map is marked missing at its last position", async () => {
  const { result, rerender } = await renderTarget(CREW_PARAMS, [MOVED_CREW]);

  useCrewPositions.mockReturnValue([]);
  await rerender();

  expect(result.current).toMatchObject({ lat: -33.7, isMissing: true });
});

test.each([
  {},
  { lat: " ", lon: " " },
  { lat: "95", lon: "150" },
  { lat: "33S", lon: "150" },
])("the parameters %j give no target", async (params) => {
  const { result } = await renderTarget(params);

  expect(result.current).toBeNull();
});
