import { act, render, screen } from "@testing-library/react-native";
import { createScriptedRenderer } from "../../../test/scripted-renderer.js";
import { createTestServices } from "../../../test/services.js";
import { ServicesContext } from "../../runtime/index.js";
import { getTileRenderer, TileRendererHost } from "./index.js";

let services;
let tileRenderer;

beforeEach(async () => {
  services = await createTestServices();
  tileRenderer = getTileRenderer(services);
});

async function inspectPdf(sizeBytes) {
  await services.fileSystem.writeBytes("map.pdf", new Uint8Array(sizeBytes));
  return tileRenderer.runPdfJob({ pdfPath: "map.pdf" }, (client, source) =>
    client.inspect({ source }),
  );
}

test("a PDF reaches the page as 1 MiB files", async () => {
  const renderer = createScriptedRenderer(tileRenderer);
  const inspection = inspectPdf(2_500_000);

  const job = await renderer.waitForJob();
  const chunkSizes = await Promise.all(
    job.parameters.source.chunkUrls.map(services.fileSystem.getSizeBytes),
  );
  job.sendResult({});
  await inspection;

  expect(chunkSizes).toEqual([1_048_576, 1_048_576, 402_848]);
});

test("a page that cannot read files gets the PDF over the bridge", async () => {
  const renderer = createScriptedRenderer(tileRenderer);
  const inspection = inspectPdf(3);

  (await renderer.waitForJob()).sendError("source_unreadable");
  (await renderer.waitForJob()).sendResult("blob:chunk");
  const retry = await renderer.waitForJob();
  retry.sendResult({});
  await inspection;

  expect(retry.parameters.source).toEqual({
    sizeBytes: 3,
    chunkUrls: ["blob:chunk"],
  });
});

describe("TileRendererHost", () => {
  async function mountWebView() {
    render(
      <ServicesContext value={services}>
        <TileRendererHost />
      </ServicesContext>,
    );

    let errorCode;
    await act(async () => {
      errorCode = inspectPdf(3).catch((error) => error.code);
    });
    return { errorCode, props: screen.UNSAFE_getByType("WebView").props };
  }

  afterEach(() => act(tileRenderer.closeSession));

  test("the WebView may read only the renderer's directory", async () => {
    const { props } = await mountWebView();

    expect(props).toMatchObject({
      source: {
        uri: "file:///phone/documents/temporary/renderer/renderer.html",
      },
      allowingReadAccessToURL: "file:///phone/documents/temporary/renderer/",
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
    });
  });

  test("the WebView loads its own page and no other", async () => {
    const { props } = await mountWebView();

    const urls = [props.source.uri, "https://example.org/renderer.html"];
    expect(
      urls.map((url) => props.onShouldStartLoadWithRequest({ url })),
    ).toEqual([true, false]);
  });

  test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
    "%s ends the running job",
    async (eventName) => {
      const { props, errorCode } = await mountWebView();

      await act(props[eventName]);

      expect(await errorCode).toBe("renderer_terminated");
    },
  );
});
