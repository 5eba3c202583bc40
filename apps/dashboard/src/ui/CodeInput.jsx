import { clsx } from "clsx";
import { TriangleAlert } from "lucide-react";
import styles from "./CodeInput.module.css";
import { Stack } from "./Layout.jsx";
import { StatusLine } from "./Text.jsx";

export const CODE_LENGTH = 8;

/** One input drawn as eight cells. Spaces and punctuation in pasted text are dropped. */
export function CodeInput({ label, value, isNumeric, error, onChange }) {
  const cursorIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChange(event) {
    const ignoredCharacters = isNumeric ? /\D/g : /[^0-9A-Z]/g;
    onChange(
      event.target.value
        .toUpperCase()
        .replace(ignoredCharacters, "")
        .slice(0, CODE_LENGTH),
    );
  }

  return (
    <Stack gap="sm">
      <div className={clsx(styles.cells, error && styles.invalid)}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <span
            key={index}
            aria-hidden="true"
            className={clsx(
              styles.cell,
              index === cursorIndex && styles.cursor,
            )}
          >
            {value[index]}
          </span>
        ))}
        <input
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode={isNumeric ? "numeric" : "text"}
          autoComplete={isNumeric ? "one-time-code" : "off"}
          autoFocus
          data-autofocus
          value={value}
          onChange={handleChange}
        />
      </div>
      {error && (
        <div role="alert">
          <StatusLine icon={TriangleAlert} tone="warning">
            {error}
          </StatusLine>
        </div>
      )}
    </Stack>
  );
}
