import { VEHICLE_NAMES } from "@flankline/core/people";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useInstance } from "../../runtime/index.js";
import {
  ListGroup,
  OptionSheet,
  PromptSheet,
  ValueRow,
} from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { getSession, useSession } from "../session/index.js";
import { MAX_PROFILE_LENGTHS, VEHICLE_OPTIONS } from "./profile-fields.js";
import { useServerAction } from "./server-data.js";
import { useStrings } from "./strings.js";

/** Editable rows for the signed-in user's profile, after any rows given as children. */
export function ProfileRows({ includesName, children }) {
  const t = useStrings();
  const session = useInstance(getSession);
  const { user } = useSession();
  const { applyChange, tryChange } = useServerAction();
  const [editedField, setEditedField] = useState(null);
  const closeSheet = () => setEditedField(null);
  const isCallsign = editedField === "callsign";

  return (
    <>
      <ListGroup>
        {children}
        {includesName && (
          <ValueRow
            label={t("profile.displayName")}
            value={user.displayName}
            icon={ChevronRight}
            onPress={() => setEditedField("displayName")}
          />
        )}
        <ValueRow
          label={t("profile.callsign")}
          value={user.callsign ?? t("profile.notSet")}
          icon={ChevronRight}
          onPress={() => setEditedField("callsign")}
        />
        <ValueRow
          label={t("profile.vehicle")}
          value={VEHICLE_NAMES[user.vehicleType]}
          icon={ChevronRight}
          onPress={() => setEditedField("vehicleType")}
        />
      </ListGroup>
      {editedField in MAX_PROFILE_LENGTHS && (
        <PromptSheet
          title={t("profile.section")}
          label={t(`profile.${editedField}`)}
          hint={isCallsign && t("profile.callsignHint")}
          initialValue={user[editedField] ?? ""}
          maxLength={MAX_PROFILE_LENGTHS[editedField]}
          autoCapitalize="words"
          optional={isCallsign}
          describeError={describeMapDataError}
          onSubmit={(text) =>
            applyChange(() =>
              session.updateProfile({ [editedField]: text || null }),
            )
          }
          onClose={closeSheet}
        />
      )}
      {editedField === "vehicleType" && (
        <OptionSheet
          title={t("profile.vehicle")}
          options={VEHICLE_OPTIONS}
          value={user.vehicleType}
          onChange={(vehicleType) =>
            tryChange(() => session.updateProfile({ vehicleType }))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
