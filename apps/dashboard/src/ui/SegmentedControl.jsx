import { useId } from "react";
import { FieldLabel } from "./Field.jsx";
import styles from "./SegmentedControl.module.css";

/** One choice among a few `options`, each `{ value, label }`. Arrow keys move the selection. */
export function SegmentedControl({
  label,
  hint,
  isLabelHidden,
  options,
  value,
  onChange,
}) {
  const id = useId();

  return (
    <div className={styles.field}>
      <FieldLabel
        as="span"
        id={id}
        label={label}
        hint={hint}
        isLabelHidden={isLabelHidden}
      />
      <div role="radiogroup" aria-labelledby={id} className={styles.track}>
        {options.map((option) => (
          <label key={option.value} className={styles.segment}>
            <input
              type="radio"
              name={id}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
}
