import { clsx } from "clsx";
import { Check } from "lucide-react";
import styles from "./Toggle.module.css";

function Toggle({ kind, label, onChange, ...inputProps }) {
  const Wrapper = label ? "label" : "span";

  return (
    <Wrapper className={clsx(styles.toggle, label && styles.labelled)}>
      <span className={clsx(styles.control, styles[kind])}>
        <input
          {...inputProps}
          onChange={(event) => onChange(event.target.checked)}
        />
        <span className={styles.mark}>
          {kind !== "radio" && <Check size={16} strokeWidth={3} />}
        </span>
      </span>
      {label}
    </Wrapper>
  );
}

/** Takes `checked`, `onChange(isChecked)` and `label`. Without `label`, put it in a `<ListRow as="label">`. */
export function Checkbox(props) {
  return <Toggle kind="checkbox" type="checkbox" {...props} />;
}

/** Like Checkbox. Radios of one group share a `name`. */
export function Radio(props) {
  return <Toggle kind="radio" type="radio" {...props} />;
}

/** Like Checkbox, for a setting that applies at once. */
export function Switch(props) {
  return <Toggle kind="switch" type="checkbox" role="switch" {...props} />;
}
