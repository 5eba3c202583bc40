import { clsx } from "clsx";
import { LoaderCircle } from "lucide-react";
import { Link } from "react-router";
import styles from "./Button.module.css";

function Pressable({ to, type = "button", ...props }) {
  return to ? <Link to={to} {...props} /> : <button type={type} {...props} />;
}

/**
 * A button, or a link if `to` is given.
 * `variant` is "primary", "secondary", "outline", "text", "accent" or "danger"; `size` is "medium" or "large".
 * With `isCollapsible`, it shows only its icon in a narrow window.
 */
export function Button({
  variant = "primary",
  size = "medium",
  icon: Icon,
  isBusy,
  isCollapsible,
  disabled,
  className,
  children,
  ...props
}) {
  return (
    <Pressable
      className={clsx(
        styles.button,
        styles[variant],
        styles[size],
        isCollapsible && styles.collapsible,
        className,
      )}
      disabled={disabled || isBusy}
      {...props}
    >
      {isBusy && <LoaderCircle size={20} className={styles.spinner} />}
      {!isBusy && Icon && <Icon size={20} />}
      {children}
    </Pressable>
  );
}

/** A square button whose `label` is its accessible name and tooltip. */
export function IconButton({
  variant = "text",
  icon: Icon,
  label,
  className,
  ...props
}) {
  return (
    <Pressable
      className={clsx(styles.button, styles[variant], styles.square, className)}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon size={22} />
    </Pressable>
  );
}
