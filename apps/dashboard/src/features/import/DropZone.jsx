import clsx from "clsx";
import { FileUp } from "lucide-react";
import { useEffect, useEffectEvent, useState } from "react";
import { Banner, Text } from "../../ui/index.js";
import styles from "./Import.module.css";
import { useStrings } from "./strings.js";

/** Takes a file from the picker, or one dropped anywhere in the window: a near miss would otherwise open it. */
export function DropZone({ disabled, onFile }) {
  const t = useStrings();
  const [isDragging, setIsDragging] = useState(false);
  const [hasMultipleFiles, setHasMultipleFiles] = useState(false);

  function receiveFiles(files) {
    setHasMultipleFiles(files.length > 1);
    if (files.length === 1 && !disabled) onFile(files[0]);
  }

  function handleInputChange({ target }) {
    receiveFiles([...target.files]);
    // Lets the same file be chosen again.
    target.value = "";
  }

  const handleDrag = useEffectEvent((event) => {
    event.preventDefault();
    setIsDragging(event.type === "dragover");
    if (event.type === "drop") receiveFiles(event.dataTransfer.files);
  });
  useEffect(() => {
    const controller = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"]) {
      window.addEventListener(type, (event) => handleDrag(event), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, []);

  return (
    <>
      <label className={clsx(styles.dropZone, isDragging && styles.dragging)}>
        <input
          type="file"
          className="visually-hidden"
          aria-label={t("chooseFile")}
          disabled={disabled}
          onChange={handleInputChange}
        />
        <FileUp size={28} />
        <span className={styles.prompt}>
          {t("drop")} <u>{t("browse")}</u>
        </span>
        <Text as="span" variant="label" tone="secondary">
          {t("supportedFormats")}
        </Text>
      </label>
      {hasMultipleFiles && (
        <Banner tone="warning" title={t("severalFiles.title")}>
          {t("severalFiles.message")}
        </Banner>
      )}
    </>
  );
}
