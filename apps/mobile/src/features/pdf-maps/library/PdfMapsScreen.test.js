import { act, fireEvent } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { addSampleSheet, inspectSamplePdf } from "../../../../test/pdf-maps.js";
import { pressButton, renderWithServices } from "../../../../test/render.js";
import { createTestServices } from "../../../../test/services.js";
import { getPanelStore } from "../../map/index.js";
import { getPdfLibrary } from "../pdf-map-instances.js";
import { PdfMapsScreen } from "./PdfMapsScreen.js";

let services;
let pdfMapId;

beforeAll(inspectSamplePdf);

beforeEach(async () => {
  services = await createTestServices({
    device: { position: { lat: -33.64, lon: 150.2 } },
  });
  const pdfLibrary = getPdfLibrary(services);
  pdfMapId = await addSampleSheet({ ...services, pdfLibrary });
  await pdfLibrary.updatePdfMap(pdfMapId, {
    detail: "overview",
    maxZoom: 14,
    conversion: null,
    isVisible: false,
  });

  renderWithServices(<PdfMapsScreen />, services);
  await act(async () => {});
});

test("a card gives the distance and direction to its sheet", () => {
  expect(screen.getByText(/^10\.\d km E$/)).toBeOnTheScreen();
});

test("pressing a hidden sheet shows it and opens its panel", async () => {
  await pressButton(/^Operations/);

  expect(getPdfLibrary(services).getPdfMap(pdfMapId).isVisible).toBe(true);
  expect(getPanelStore(services).getState().panel).toMatchObject({
    name: "pdfSheet",
    params: { pdfMapId },
  });
});

test("Rename changes the card", async () => {
  await pressButton("Options for Operations");
  await pressButton("Rename");

  fireEvent.changeText(screen.getByLabelText("Name"), " Division B ");
  await pressButton("Save");

  expect(screen.getByText("Division B")).toBeOnTheScreen();
});

test("Share hands over the original under its own name", async () => {
  await pressButton("Options for Operations");

  await pressButton("Share the original PDF");

  expect(services.deviceLog.sharedFiles).toEqual([
    {
      uri: "file:///phone/documents/pdf-maps/documents/abc/ops.pdf",
      mimeType: "application/pdf",
    },
  ]);
});

test("Delete removes the sheet once it is confirmed", async () => {
  await pressButton("Options for Operations");
  await pressButton("Delete");

  await pressButton("Delete map");

  expect(screen.getByText("No PDF maps yet")).toBeOnTheScreen();
});
