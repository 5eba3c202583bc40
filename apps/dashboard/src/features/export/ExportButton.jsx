import { Download } from "lucide-react";
import { useState } from "react";
import { Button } from "../../ui/index.js";
import { ExportDialog } from "./ExportDialog.jsx";
import { useStrings } from "./strings.js";

/** Opens the export dialog for the open map, or for only `item`. Other props go to the Button. */
export function ExportButton({ item, ...buttonProps }) {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        icon={Download}
        aria-label={item && t("exportItem")}
        onClick={() => setIsOpen(true)}
        {...buttonProps}
      >
        {t("title")}
      </Button>
      {isOpen && <ExportDialog item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
