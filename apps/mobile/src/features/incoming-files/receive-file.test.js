import { createMemoryFileSystem } from "@flankline/dev/fakes/file-system.js";
import { receiveFile } from "./receive-file.js";

const idGenerator = { createId: () => "1" };

async function receiveText(fileName, text) {
  const fileSystem = createMemoryFileSystem();
  return receiveFile(
    { fileSystem, idGenerator },
    await fileSystem.addExternalFile(fileName, new TextEncoder().encode(text)),
  );
}

test("a PDF with no extension is recognised by its content", async () => {
  expect(await receiveText("attachment", "%PDF-1.7")).toEqual({
    path: "temporary/incoming/1/attachment",
    fileName: "attachment",
    isPdf: true,
  });
});

test("a GPX file is not a PDF", async () => {
  expect((await receiveText("walk.gpx", "<gpx/>")).isPdf).toBe(false);
});

test("an archive that holds a PDF is not a PDF", async () => {
  expect((await receiveText("layers.kmz", "PK readme.pdf%PDF-1.7")).isPdf).toBe(
    false,
  );
});

test("the copy in iOS's inbox is deleted", async () => {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeText("Inbox/Div A.pdf", "%PDF-1.7");

  await receiveFile(
    { fileSystem, idGenerator },
    fileSystem.getUri("Inbox/Div A.pdf"),
  );

  expect(fileSystem.listFiles()).toEqual(["temporary/incoming/1/Div A.pdf"]);
});
