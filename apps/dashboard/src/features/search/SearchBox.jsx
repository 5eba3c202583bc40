import {
  describeQueryError,
  parseCoordinateQuery,
} from "@flankline/core/coordinates";
import { Search } from "lucide-react";
import { useState } from "react";
import { Banner, Card, TextField } from "../../ui/index.js";
import { useMapView } from "../map/index.js";
import { usePreferences } from "../preferences/index.js";
import styles from "./Search.module.css";
import { useStrings } from "./strings.js";

/** Reads a position on Enter. An invalid one is explained below the field; any other goes to `onResult`. */
export function SearchBox({ onResult }) {
  const t = useStrings();
  const { centre } = useMapView();
  const { gridSystem } = usePreferences();
  const [text, setText] = useState("");
  const [error, setError] = useState(null);

  function handleChange(nextText) {
    setText(nextText);
    setError(null);
  }

  function handleSubmit(event) {
    event.preventDefault();
    const result = parseCoordinateQuery(text, {
      reference: centre,
      gridSystem,
    });
    const isInvalid = result.status === "invalid";

    setError(isInvalid && text.trim() ? describeQueryError(result) : null);
    onResult(isInvalid ? null : result);
  }

  return (
    <Card
      as="form"
      isFloating
      role="search"
      className={styles.searchBox}
      onSubmit={handleSubmit}
    >
      <TextField
        variant="plain"
        label={t("field")}
        isLabelHidden
        placeholder={t("field")}
        icon={Search}
        autoComplete="off"
        spellCheck={false}
        value={text}
        onChange={handleChange}
      />
      {error && (
        <Banner tone="warning" title={error.title} className={styles.error}>
          {error.message}
        </Banner>
      )}
    </Card>
  );
}
