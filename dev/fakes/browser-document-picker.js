const DIALOG_STYLE =
  "width:300px;padding:16px;border:0;border-radius:14px;font:15px system-ui,sans-serif";
const ROW_STYLE =
  "display:block;box-sizing:border-box;width:100%;padding:13px 4px;border:0;border-top:1px solid #ddd;background:none;font:inherit;text-align:left;cursor:pointer";

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

async function fetchSampleFile({ name, url }) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return new File([await response.blob()], name);
}

/** Resolves with the chosen File, or null if the dialog is cancelled. */
function showFileDialog(samples) {
  return new Promise((resolve) => {
    const dialog = createElement("dialog", {
      ariaLabel: "Files",
      style: DIALOG_STYLE,
    });
    const closeDialog = (file) => {
      dialog.remove();
      resolve(file);
    };
    const createRow = (textContent, onclick) =>
      createElement("button", { textContent, onclick, style: ROW_STYLE });

    dialog.append(
      createElement("h3", { textContent: "Files", style: "margin:0 4px 12px" }),
      ...samples.map((sample) =>
        createRow(sample.name, () => closeDialog(fetchSampleFile(sample))),
      ),
      createElement("input", {
        type: "file",
        ariaLabel: "Choose a file",
        style: ROW_STYLE,
        onchange: (event) => closeDialog(event.target.files[0]),
      }),
      createRow("Cancel", () => closeDialog(null)),
    );
    dialog.addEventListener("close", () => closeDialog(null));
    document.body.append(dialog);
    dialog.showModal();
  });
}

/**
 * The preview's picker: a dialog with the sample files and a file input.
 *
 * @param {{ samples: { name: string, url: string }[] }} options
 */
export function createBrowserDocumentPicker({ samples }) {
  return {
    async pickDocument({ mimeTypes = ["*/*"] } = {}) {
      const isPdfOnly = mimeTypes.includes("application/pdf");
      const file = await showFileDialog(
        samples.filter(({ name }) => !isPdfOnly || name.endsWith(".pdf")),
      );
      return (
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        }
      );
    },
  };
}
