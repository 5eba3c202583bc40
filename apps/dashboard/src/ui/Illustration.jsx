import { clsx } from "clsx";
import styles from "./Illustration.module.css";

/** An icon in a dotted ring on fictional terrain, as wide as its parent. */
export function Illustration({ icon: Icon, className }) {
  return (
    <div className={clsx(styles.terrain, className)}>
      <div className={styles.ring}>
        <div className={styles.disc}>
          <Icon size={32} />
        </div>
      </div>
    </div>
  );
}
