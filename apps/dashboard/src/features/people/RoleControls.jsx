import { ROLE_DESCRIPTIONS, ROLE_NAMES } from "@flankline/core/people";
import { Eye, Pencil, Shield } from "lucide-react";
import {
  IconTile,
  ListRow,
  SegmentedControl,
  Select,
  Text,
} from "../../ui/index.js";
import styles from "./PeoplePage.module.css";
import { useStrings } from "./strings.js";

/** Highest first. */
export const ROLES = Object.keys(ROLE_NAMES);

const ROLE_OPTIONS = ROLES.map((value) => ({
  value,
  label: ROLE_NAMES[value],
}));
const ROLE_ICONS = { owner: Shield, editor: Pencil, viewer: Eye };

/** A role in a table: a select if `onChange` is given, otherwise text. Roles below `minRole` are disabled. */
export function RoleCell({ name, role, minRole = ROLES.at(-1), onChange }) {
  const t = useStrings();
  if (!onChange)
    return (
      <Text variant="control" tone="secondary" className={styles.fixedRole}>
        {ROLE_NAMES[role]}
      </Text>
    );

  const options = ROLE_OPTIONS.map((option, index) => ({
    ...option,
    disabled: index > ROLES.indexOf(minRole),
  }));
  return (
    <Select
      variant="muted"
      label={t("roleOf", { name })}
      isLabelHidden
      options={options}
      value={role}
      onChange={onChange}
    />
  );
}

/** The role choice of a dialog, with what that role can do. */
export function RolePicker({ role, onChange }) {
  const t = useStrings();
  return (
    <SegmentedControl
      label={t("columns.role")}
      hint={ROLE_DESCRIPTIONS[role]}
      options={ROLE_OPTIONS}
      value={role}
      onChange={onChange}
    />
  );
}

/** What each role can do. */
export function RoleGuide() {
  const t = useStrings();

  return (
    <section className={styles.roleGuide}>
      <Text as="h2" variant="caption" tone="secondary">
        {t("roleGuide")}
      </Text>
      {ROLES.map((role) => (
        <ListRow
          key={role}
          leading={<IconTile icon={ROLE_ICONS[role]} />}
          title={ROLE_NAMES[role]}
          subtitle={ROLE_DESCRIPTIONS[role]}
        />
      ))}
    </section>
  );
}
