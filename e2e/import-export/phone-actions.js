/** Opens Import and picks a path or an upload. */
export async function pickGisFile(phone, file) {
  await phone.openRoute("/import");
  await phone.press("Choose a file");
  await phone.page.locator("input[type=file]").setInputFiles(file);
}

/** Waits for an export to finish, and returns the file that the share sheet was given. */
export async function readSharedFile(phone) {
  await phone.waitForText("Ready to share");
  await phone.page.waitForFunction(
    () => window.preview.services.deviceLog.sharedFiles.length > 0,
  );

  const { uri, base64 } = await phone.runInApp(async ({ services }) => {
    const sharedFile = services.deviceLog.sharedFiles.pop();
    return {
      ...sharedFile,
      base64: await services.fileSystem.readBase64(sharedFile.uri),
    };
  });
  return {
    fileName: decodeURIComponent(uri.split("/").at(-1)),
    bytes: Buffer.from(base64, "base64"),
  };
}

/** From the Export screen, exports a format, leaves the screen and returns the file. */
export async function exportFormat(phone, formatName) {
  await phone.press(formatName, "radio");
  await phone.press(`Export ${formatName}`);

  const file = await readSharedFile(phone);
  await phone.press("Done");
  return file;
}
