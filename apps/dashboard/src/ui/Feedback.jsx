import { clsx } from "clsx";
import { CircleCheck, Info, TriangleAlert } from "lucide-react";
import styles from "./Feedback.module.css";
import { Illustration } from "./Illustration.jsx";
import { useStrings } from "./strings.js";
import { Text } from "./Text.jsx";

const TONE_ICONS = {
  neutral: Info,
  warning: TriangleAlert,
  success: CircleCheck,
};

/** A message that stays. `tone` is "neutral", "warning" or "success". */
export function Banner({
  tone = "neutral",
  icon: Icon = TONE_ICONS[tone],
  title,
  action,
  className,
  children,
}) {
  return (
    <div
      role={tone === "warning" ? "alert" : "status"}
      className={clsx(styles.banner, styles[tone], className)}
    >
      <Icon size={22} />
      <div className={styles.bannerTexts}>
        <Text className={styles.bannerTitle}>{title}</Text>
        {children && (
          <Text as="div" variant="label" className={styles.bannerMessage}>
            {children}
          </Text>
        )}
      </div>
      {action}
    </div>
  );
}

/** A short tag. `tone` is that of a Banner, or "accent". */
export function Badge({ tone = "neutral", icon: Icon, children }) {
  return (
    <span className={clsx(styles.badge, styles[tone])}>
      {Icon && <Icon size={14} />}
      {children}
    </span>
  );
}

/** `value` is from 0 to 1, and is also shown as a percentage. */
export function ProgressBar({ label, value }) {
  const percent = Math.round(value * 100);

  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className={styles.progress}
    >
      <Text variant="label">{label}</Text>
      <Text variant="label" tone="secondary">
        {percent}%
      </Text>
      <div className={styles.progressTrack}>
        <div className={styles.progressFill} style={{ width: `${percent}%` }} />
      </div>
    </div>
  );
}

/** Says what belongs here, or why it is not here, with at most one `action`. */
export function EmptyState({
  icon,
  title,
  titleElement = "h2",
  action,
  children,
}) {
  return (
    <div className={styles.emptyState}>
      <Illustration icon={icon} className={styles.illustration} />
      <Text as={titleElement} variant="title">
        {title}
      </Text>
      <Text tone="secondary">{children}</Text>
      {action && <div className={styles.emptyAction}>{action}</div>}
    </div>
  );
}

/** Holds a list's layout while it loads. It appears after 300 ms. */
export function SkeletonRows({ count = 4 }) {
  const t = useStrings();

  return (
    <div role="status" aria-label={t("loading")} className={styles.skeleton}>
      {Array.from({ length: count }, (_, index) => (
        <div key={index} className={styles.skeletonRow} />
      ))}
    </div>
  );
}
