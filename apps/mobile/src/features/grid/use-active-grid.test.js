import { act, renderHook } from "@testing-library/react-native";
import { useActiveGrid } from "./use-active-grid.js";

jest.mock("../../runtime/index.js", () => ({
  useServices: () => ({ errorReporter: { reportError: jest.fn() } }),
}));
jest.mock("../map/index.js", () => ({}));
jest.mock("../pdf-maps/index.js", () => ({}));
jest.mock("../preferences/index.js", () => ({
  usePreferences: () => ({ gridSystem: "mga2020" }),
}));
jest.mock("../map-data/index.js", () => ({
  useCurrentMap: () => ({ id: "map", settings: { gridSystem: null } }),
  useMapData: () => ({
    updateMapSettings: () =>
      Promise.reject(new Error("database or disk is full")),
  }),
}));

test("a chosen grid system applies even when it cannot be saved", async () => {
  const { result } = await renderHook(() => useActiveGrid(null));

  await act(() => result.current.chooseGridSystem("amg66"));

  expect(result.current.gridSystem).toBe("amg66");
});
