import { VEHICLE_NAMES } from "@flankline/core/people";
import { useState } from "react";
import { Row, Select, TextField } from "../../ui/index.js";
import {
  RequestDialog,
  saveProfile,
  useApiClient,
  useUser,
} from "../session/index.js";
import { useStrings } from "./strings.js";

const VEHICLE_OPTIONS = Object.entries(VEHICLE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

/** The user's name, callsign and vehicle. */
export function ProfileDialog({ onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const user = useUser();
  const [displayName, setDisplayName] = useState(user.displayName);
  const [callsign, setCallsign] = useState(user.callsign ?? "");
  const [vehicleType, setVehicleType] = useState(user.vehicleType);

  return (
    <RequestDialog
      title={t("profile.title")}
      subtitle={t("profile.subtitle")}
      submitLabel={t("profile.save")}
      canSubmit={displayName.trim() !== ""}
      sendRequest={() =>
        saveProfile(apiClient, { displayName, callsign, vehicleType })
      }
      onClose={onClose}
    >
      <TextField
        label={t("profile.displayName")}
        maxLength={60}
        data-autofocus
        value={displayName}
        onChange={setDisplayName}
      />
      <Row isEven>
        <TextField
          label={t("profile.callsign")}
          placeholder={t("profile.optional")}
          maxLength={24}
          value={callsign}
          onChange={setCallsign}
        />
        <Select
          label={t("profile.vehicle")}
          options={VEHICLE_OPTIONS}
          value={vehicleType}
          onChange={setVehicleType}
        />
      </Row>
    </RequestDialog>
  );
}
