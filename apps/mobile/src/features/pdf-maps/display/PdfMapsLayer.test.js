import { act, render, screen } from "@testing-library/react-native";
import { addSampleSheet, inspectSamplePdf } from "../../../../test/pdf-maps.js";
import { createTestServices } from "../../../../test/services.js";
import { ServicesContext } from "../../../runtime/index.js";
import { LocalTileLayer } from "../../local-tiles/index.js";
import { getMapCamera } from "../../map/index.js";
import { getPdfLibrary } from "../pdf-map-instances.js";
import { PdfMapsLayer } from "./PdfMapsLayer.js";

const STREET_VIEW = {
  zoom: 19,
  bounds: [150.3505, -33.6535, 150.3516, -33.6518],
};

beforeAll(inspectSamplePdf);
beforeEach(() => jest.useFakeTimers());

async function renderSheet({
  platform,
  view = { zoom: 12 },
  changes,
  otherLayer,
}) {
  const services = await createTestServices({ device: { platform } });
  const library = getPdfLibrary(services);
  await addSampleSheet({
    ...services,
    library,
    idGenerator: { createId: () => "s1" },
  });
  await library.updatePdfMap("s1", {
    detail: "overview",
    maxZoom: 14,
    conversion: null,
    ...changes,
  });
  getMapCamera(services).store.setState((state) => ({
    view: { ...state.view, ...view },
  }));

  render(
    <ServicesContext value={services}>
      {otherLayer}
      <PdfMapsLayer />
    </ServicesContext>,
  );
  return library;
}

const listProps = (type) =>
  screen.UNSAFE_queryAllByType(type).map((element) => element.props);
const listTileDirectories = () =>
  listProps("UrlTile").map(
    ({ urlTemplate }) => urlTemplate.match(/s1\/(\w+\/\w+)/)[1],
  );

describe("Android", () => {
  test("the tile layer enlarges its last zoom and has no minimum", async () => {
    await renderSheet({ platform: "android", changes: { opacity: 0.6 } });

    expect(listProps("UrlTile")[0]).toEqual({
      urlTemplate:
        "file:///phone/documents/pdf-maps/sheets/s1/overview/interior/{z}/{x}/{y}",
      tileSize: 512,
      maximumNativeZ: 14,
      opacity: 0.6,
      zIndex: 2000,
    });
  });

  test("no overlay is drawn beyond the last zoom", async () => {
    await renderSheet({ platform: "android", view: STREET_VIEW });

    expect(listProps("Overlay")).toEqual([]);
  });
});

describe("iOS", () => {
  test("the tile layer mounts with only the props that iOS has", async () => {
    await renderSheet({ platform: "ios" });

    expect(listProps("UrlTile")[0]).toEqual({
      urlTemplate:
        "file:///phone/documents/pdf-maps/sheets/s1/overview/interior/{z}/{x}/{y}",
      maximumZ: 14,
    });
  });

  test("the tile layer gets its zIndex after mounting", async () => {
    await renderSheet({ platform: "ios" });

    act(() => jest.runOnlyPendingTimers());

    expect(listProps("UrlTile")[0].zIndex).toBe(2000);
  });

  test("beyond the last zoom, the tile under the view is an overlay at its own bounds", async () => {
    await renderSheet({ platform: "ios", view: STREET_VIEW });

    expect(listProps("Overlay")).toContainEqual({
      image: {
        uri: "file:///phone/documents/pdf-maps/sheets/s1/overview/interior/14/15034/9820",
      },
      bounds: [
        [expect.closeTo(-33.651208, 5), expect.closeTo(150.358887, 5)],
        [expect.closeTo(-33.669497, 5), expect.closeTo(150.336914, 5)],
      ],
    });
  });

  test("an enlarged offline basemap draws nothing over an enlarged sheet", async () => {
    const basemap = (
      <LocalTileLayer
        directoryPath="pack"
        bounds={[150, -34, 151, -33]}
        maxZoom={14}
        tileSizePx={256}
        zIndex={-900}
      />
    );

    await renderSheet({
      platform: "ios",
      view: STREET_VIEW,
      otherLayer: basemap,
    });

    expect(listProps("Overlay").map(({ image }) => image.uri)).not.toContain(
      "file:///phone/documents/pack/14/15034/9820",
    );
  });
});

test("margins are drawn from the margin tiles", async () => {
  await renderSheet({ platform: "android" });

  expect(listTileDirectories()).toEqual([
    "overview/interior",
    "overview/margin",
  ]);
});

test("a cropped sheet is drawn from the edge tiles", async () => {
  await renderSheet({ platform: "android", changes: { hasMargins: false } });

  expect(listTileDirectories()).toEqual(["overview/interior", "overview/edge"]);
});

test("a finished conversion mounts new tile layers", async () => {
  const library = await renderSheet({ platform: "ios" });
  const [overviewLayer] = screen.UNSAFE_getAllByType("UrlTile");

  await act(() => library.updatePdfMap("s1", { detail: "full", maxZoom: 15 }));

  expect(screen.UNSAFE_getAllByType("UrlTile").includes(overviewLayer)).toBe(
    false,
  );
  expect(listTileDirectories()).toEqual(["full/interior", "full/margin"]);
});

test("a hidden sheet is not drawn", async () => {
  await renderSheet({ platform: "android", changes: { isVisible: false } });

  expect(listProps("UrlTile")).toEqual([]);
});

test("a sheet that is too small to see gets a marker", async () => {
  await renderSheet({ platform: "android", view: { zoom: 4 } });

  expect(listProps("Marker")).toMatchObject([
    { accessibilityLabel: "Operations" },
  ]);
});
