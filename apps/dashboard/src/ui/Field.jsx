import { clsx } from "clsx";
import { ChevronDown, TriangleAlert } from "lucide-react";
import { useId } from "react";
import styles from "./Field.module.css";
import { StatusLine, Text } from "./Text.jsx";

/** A label above a control, with an optional `hint` on the right. */
export function FieldLabel({ label, hint, isLabelHidden, ...props }) {
  return (
    <div className={isLabelHidden ? "visually-hidden" : styles.labelRow}>
      <Text as="label" variant="caption" tone="secondary" {...props}>
        {label}
      </Text>
      {hint && (
        <Text as="span" variant="label" tone="secondary">
          {hint}
        </Text>
      )}
    </div>
  );
}

function Field({
  label,
  hint,
  isLabelHidden,
  error,
  variant = "outline",
  className,
  renderControl,
  ...controlProps
}) {
  const id = useId();
  const errorId = error ? `${id}-error` : undefined;

  return (
    <div className={clsx(styles.field, className)}>
      <FieldLabel
        htmlFor={id}
        label={label}
        hint={hint}
        isLabelHidden={isLabelHidden}
      />
      <div
        className={clsx(styles.box, styles[variant], error && styles.invalid)}
      >
        {renderControl({
          id,
          className: styles.control,
          "aria-invalid": Boolean(error),
          "aria-describedby": errorId,
          ...controlProps,
        })}
      </div>
      {error && (
        <div id={errorId} role="alert">
          <StatusLine icon={TriangleAlert} tone="warning">
            {error}
          </StatusLine>
        </div>
      )}
    </div>
  );
}

/** A text input, or a text area if `rows` is given. `onChange` gets the text. `variant` may be "muted" or "plain". */
export function TextField({ icon: Icon, onChange, ...props }) {
  const Control = props.rows ? "textarea" : "input";

  return (
    <Field
      {...props}
      renderControl={(controlProps) => (
        <>
          {Icon && <Icon size={20} className={styles.leadingIcon} />}
          <Control
            {...controlProps}
            onChange={(event) => onChange(event.target.value)}
          />
        </>
      )}
    />
  );
}

/** A native select. `options` are `{ value, label }`, and `onChange` gets the value, of any type. */
export function Select({ options, value, onChange, ...props }) {
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <Field
      {...props}
      renderControl={(controlProps) => (
        <>
          <select
            {...controlProps}
            value={selectedIndex}
            onChange={(event) => onChange(options[event.target.value].value)}
          >
            {options.map((option, index) => (
              <option key={index} value={index} disabled={option.disabled}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown size={20} className={styles.trailingIcon} />
        </>
      )}
    />
  );
}
