import { EllipsisVertical } from "lucide-react";
import { Card, IconButton, Menu, Row, Text } from "../../ui/index.js";
import styles from "./PeoplePage.module.css";
import { useStrings } from "./strings.js";

/** A table of teams or people: four named `columns`, then role and actions. */
export function AccessTable({ columns, children }) {
  const t = useStrings();

  return (
    <Card>
      <table className={styles.table}>
        <thead>
          <tr>
            {[...columns, "role"].map((column) => (
              <th key={column} scope="col">
                {t(`columns.${column}`)}
              </th>
            ))}
            <th scope="col">
              <span className="visually-hidden">{t("columns.actions")}</span>
            </th>
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </Card>
  );
}

/** A row of an AccessTable. `children` are its middle cells, and `actions` fill its menu. */
export function AccessRow({ icon, name, label = name, actions, children }) {
  const t = useStrings();

  return (
    <tr>
      <th scope="row">
        <Row gap="md">
          {icon}
          <Text
            as="span"
            variant="headline"

            className={styles.rowName}
          >
            {label}
          </Text>
        </Row>
      </th>
      {children}
      <td>
        {actions.some(Boolean) && (
          <Menu
            trigger={
              <IconButton
                icon={EllipsisVertical}
                label={t("actionsFor", { name })}
              />
            }
            actions={actions}
          />
        )}
      </td>
    </tr>
  );
}
