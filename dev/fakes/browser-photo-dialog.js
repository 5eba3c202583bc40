const DIALOG_STYLE =
  "width:300px;padding:16px;border:0;border-radius:14px;font:15px system-ui,sans-serif";

const renderSample = ({ name, url }) => `
  <label style="position:relative">
    <img src="${url}" alt="" style="width:100%;border-radius:8px">
    <input type="checkbox" value="${url}" aria-label="${name}" style="position:absolute;top:4px;right:4px;width:22px;height:22px">
  </label>`;

const renderDialog = (samples) => `
  <h3 style="margin:0 0 12px">Photo library</h3>
  <div style="display:grid;grid-template-columns:1fr 1fr;gap:8px">
    ${samples.map(renderSample).join("")}
    <input type="file" multiple aria-label="Choose photos" style="grid-column:span 2;padding:8px 0">
    <button name="cancel" style="padding:12px;font:inherit">Cancel</button>
    <button name="add" style="padding:12px;font:inherit">Add</button>
  </div>`;

/** Shows the preview's photo picker, and resolves with the URLs of the chosen images. */
export function showPhotoDialog(samples) {
  return new Promise((resolve) => {
    const dialog = Object.assign(document.createElement("dialog"), {
      ariaLabel: "Photo library",
      style: DIALOG_STYLE,
      innerHTML: renderDialog(samples),
    });

    function closeDialog(urls) {
      dialog.remove();
      resolve(urls);
    }

    dialog.onclose = () => closeDialog([]);
    dialog.querySelector("[name=cancel]").onclick = () => closeDialog([]);
    dialog.querySelector("[name=add]").onclick = () =>
      closeDialog(
        [...dialog.querySelectorAll(":checked")].map((input) => input.value),
      );
    dialog.querySelector("[type=file]").onchange = ({ target }) =>
      closeDialog([...target.files].map((file) => URL.createObjectURL(file)));

    document.body.append(dialog);
    dialog.showModal();
  });
}
