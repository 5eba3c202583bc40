import { act, render, screen } from "@testing-library/react-native";
import { addSampleSheet, inspectSamplePdf } from "../../../../test/pdf-maps.js";
import { createTestServices } from "../../../../test/services.js";
import { ServicesContext } from "../../../runtime/index.js";
import { getMapCamera } from "../../map/index.js";
import { getPdfLibrary } from "../pdf-map-instances.js";
import { PdfMapsLayer } from "./PdfMapsLayer.js";

const CENTRE = { lat: -33.6526, lon: 150.351 };

beforeAll(inspectSamplePdf);
beforeEach(() => jest.useFakeTimers());

const buildCamera = (zoom) => ({ centre: CENTRE, zoom, headingDeg: 0 });

async function renderSheet({ platform, zoom = 12, changes }) {
  const services = await createTestServices({ device: { platform } });
  const pdfLibrary = getPdfLibrary(services);
  await addSampleSheet({
    ...services,
    pdfLibrary,
    idGenerator: { createId: () => "s1" },
  });
  await pdfLibrary.updatePdfMap("s1", {
    detail: "overview",
    maxZoom: 14,
    conversion: null,
    ...changes,
  });
  getMapCamera(services).store.setState((state) => ({
    view: { ...state.view, ...buildCamera(zoom), widthPt: 390, heightPt: 844 },
    liveCamera: buildCamera(zoom),
  }));

  render(
    <ServicesContext value={services}>
      <PdfMapsLayer />
    </ServicesContext>,
  );
  return services;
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

    expect(listProps("UrlTile")[1]).toEqual({
      urlTemplate:
        "file:///phone/documents/pdf-maps/sheets/s1/overview/interior/{z}/{x}/{y}",
      tileSize: 512,
      maximumNativeZ: 14,
      opacity: 0.6,
      zIndex: 2001,
    });
  });

  test("no overlay is drawn while the tile layer can enlarge", async () => {
    await renderSheet({ platform: "android", zoom: 19 });

    expect(listProps("Overlay")).toEqual([]);
  });

  test("ten zooms past the last, the tile under the view is an overlay", async () => {
    await renderSheet({
      platform: "android",
      zoom: 19,
      changes: { maxZoom: 9 },
    });

    expect(listProps("Overlay").map(({ image }) => image.uri)).toEqual([
      "file:///phone/documents/pdf-maps/sheets/s1/overview/margin/9/469/306",
      "file:///phone/documents/pdf-maps/sheets/s1/overview/interior/9/469/306",
    ]);
  });

  test("a translucent sheet does not become an opaque overlay", async () => {
    await renderSheet({
      platform: "android",
      zoom: 19,
      changes: { maxZoom: 9, opacity: 0.6 },
    });

    expect(listProps("Overlay")).toEqual([]);
  });
});

describe("iOS", () => {
  test("the tile layer mounts with only the props that iOS has", async () => {
    await renderSheet({ platform: "ios" });

    expect(listProps("UrlTile")[1]).toEqual({
      urlTemplate:
        "file:///phone/documents/pdf-maps/sheets/s1/overview/interior/{z}/{x}/{y}",
      maximumZ: 14,
    });
  });

  test("the tile layer gets its zIndex after mounting", async () => {
    await renderSheet({ platform: "ios" });

    act(() => jest.runOnlyPendingTimers());

    expect(listProps("UrlTile")[1].zIndex).toBe(2001);
  });

  test("beyond the last zoom, the tile under the view is an overlay at its own bounds", async () => {
    await renderSheet({ platform: "ios", zoom: 19 });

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

  test("overlays take over during a pinch, before the camera rests", async () => {
    const services = await renderSheet({ platform: "ios" });

    act(() =>
      getMapCamera(services).store.setState({ liveCamera: buildCamera(19) }),
    );

    // The tile under the view and its eight neighbours, in both tile sets.
    expect(listProps("Overlay")).toHaveLength(18);
  });
});

test("margins are drawn from the margin tiles", async () => {
  await renderSheet({ platform: "android" });

  expect(listTileDirectories()).toEqual([
    "overview/margin",
    "overview/interior",
  ]);
});

test("a cropped sheet is drawn from the edge tiles", async () => {
  await renderSheet({ platform: "android", changes: { hasMargins: false } });

  expect(listTileDirectories()).toEqual(["overview/edge", "overview/interior"]);
});

test("a finished conversion mounts new tile layers", async () => {
  const services = await renderSheet({ platform: "ios" });
  const [overviewLayer] = screen.UNSAFE_getAllByType("UrlTile");

  await act(() =>
    getPdfLibrary(services).updatePdfMap("s1", { detail: "full", maxZoom: 15 }),
  );

  expect(screen.UNSAFE_getAllByType("UrlTile").includes(overviewLayer)).toBe(
    false,
  );
  expect(listTileDirectories()).toEqual(["full/margin", "full/interior"]);
});

test("a hidden sheet is not drawn", async () => {
  await renderSheet({ platform: "android", changes: { isVisible: false } });

  expect(listProps("UrlTile")).toEqual([]);
});

test("a sheet that is too small to see gets a marker", async () => {
  await renderSheet({ platform: "android", zoom: 4 });

  expect(listProps("Marker")).toMatchObject([
    { accessibilityLabel: "Operations" },
  ]);
});

test("of a map book in view, 20 sheets get tiles and the others get markers", async () => {
  const services = await renderSheet({ platform: "android" });
  const [sheet] = getPdfLibrary(services).listPdfMaps();
  const pdfMaps = Array.from({ length: 25 }, (_, index) => ({
    ...sheet,
    id: `page-${index}`,
  }));

  act(() => {
    getMapCamera(services).updateViewport({});
    getPdfLibrary(services).store.setState({ pdfMaps });
  });

  expect(listProps("UrlTile")).toHaveLength(40);
  expect(listProps("Marker")).toHaveLength(5);
});
