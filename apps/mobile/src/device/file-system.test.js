import { createMemoryFileSystem } from "@flankline/dev/fakes/file-system.js";
import { File } from "expo-file-system";
import { createFileSystem } from "./file-system.js";

// The device service runs on expo-file-system's own in-memory native module.
describe.each([
  ["the device file system", createFileSystem],
  ["its fake", createMemoryFileSystem],
])("%s", (description, createService) => {
  const fileSystem = createService();

  afterEach(() => fileSystem.deletePath("a"));

  test("a write creates its parent directories", async () => {
    await fileSystem.writeBase64("a/b/c", "AQID");

    expect([...(await fileSystem.readBytes("a/b/c"))]).toEqual([1, 2, 3]);
  });

  test("a file with a space and a percent sign in its name is read by its URI", async () => {
    await fileSystem.writeText("a/80% held.txt", "text");

    expect(await fileSystem.readText(fileSystem.getUri("a/80% held.txt"))).toBe(
      "text",
    );
  });

  test("a URI escapes the characters that Android rejects", () => {
    expect(fileSystem.getUri("a/ops[1]^.pdf")).toMatch(
      /\w\/a\/ops%5B1%5D%5E\.pdf$/,
    );
  });

  test("a range stops at the end of the file", async () => {
    await fileSystem.writeBytes("a/b", new Uint8Array([1, 2, 3]));

    expect([...(await fileSystem.readRange("a/b", 1, 10))]).toEqual([2, 3]);
  });

  test("appending creates the file, then extends it", async () => {
    await fileSystem.appendBytes("a/b", new Uint8Array([1]));
    await fileSystem.appendBytes("a/b", new Uint8Array([2]));

    expect([...(await fileSystem.readBytes("a/b"))]).toEqual([1, 2]);
  });

  test("a directory's size includes its subdirectories", async () => {
    await fileSystem.writeText("a/b", "12");
    await fileSystem.writeText("a/c/d", "345");

    expect(await fileSystem.getSizeBytes("a")).toBe(5);
  });

  test("a missing directory lists as empty", async () => {
    expect(await fileSystem.listDirectory("a/missing")).toEqual([]);
  });
});

test("a finished download replaces the file at its path", async () => {
  const fileSystem = createFileSystem();
  await fileSystem.writeText("maps/map.pdf", "old");
  jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementationOnce(async (url, file) => {
      file.write("new");
      return file;
    });

  await fileSystem.downloadFile("https://example.org/map.pdf", "maps/map.pdf");

  expect(await fileSystem.readText("maps/map.pdf")).toBe("new");
});

describe("native errors", () => {
  function failDownload(message) {
    jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementationOnce(async (url, file) => {
        file.write("part");
        throw new Error(message);
      });
    return createFileSystem().downloadFile(
      "https://example.org/map.pdf",
      "downloads/map.pdf",
    );
  }

  test.each(["response has status 404", "response has status: 404"])(
    "%j gives the status",
    async (message) => {
      await expect(failDownload(message)).rejects.toMatchObject({
        status: 404,
      });
    },
  );

  test.each([
    "write failed: ENOSPC (No space left on device)",
    "The file couldn’t be saved because there isn’t enough space.",
  ])("%j is a full disk", async (message) => {
    await expect(failDownload(message)).rejects.toMatchObject({
      code: "disk_full",
    });
  });

  test("a failed download leaves no file", async () => {
    await failDownload("timeout").catch(() => {});

    expect(await createFileSystem().listDirectory("downloads")).toEqual([]);
  });
});
