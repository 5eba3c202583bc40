import { ROLE_DESCRIPTIONS, ROLE_NAMES } from "@flankline/core/people";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Button,
  FontScaleLimit,
  OptionSheet,
  SelectButton,
} from "../../ui/index.js";
import { useStrings } from "./strings.js";
import { useTeamGrant } from "./use-team-grant.js";

/** The roles as options of a sheet or segmented control. */
export const ROLE_OPTIONS = Object.entries(ROLE_NAMES).map(
  ([value, label]) => ({ value, label, description: ROLE_DESCRIPTIONS[value] }),
);

/** Changes the role of the person or team called `name`. `onChange(null)` removes their access. */
export function RoleSelect({ name, role, onChange }) {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);

  function removeAccess() {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <>
      <FontScaleLimit>
        <SelectButton
          label={t("members.roleOf", { name })}
          text={ROLE_NAMES[role]}
          style={styles.button}
          onPress={() => setIsOpen(true)}
        />
      </FontScaleLimit>
      {isOpen && (
        <OptionSheet
          title={name}
          options={ROLE_OPTIONS}
          value={role}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="danger"
              icon={UserMinus}
              label={t("members.remove")}
              onPress={removeAccess}
            />
          }
        />
      )}
    </>
  );
}

/** Changes or revokes a team's role on a map. */
export function TeamRoleSelect({ mapId, teamId, name, role }) {
  const setTeamRole = useTeamGrant();
  return (
    <RoleSelect
      name={name}
      role={role}
      onChange={(newRole) =>
        setTeamRole({ mapId, teamId, role: newRole, previousRole: role })
      }
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 100 } });
