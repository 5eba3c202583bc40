import { useStore } from "zustand";

const CONTROL_GROUPS = {
  Movement: [
    { field: "hasFix", label: "GPS fix" },
    { field: "isWalking", label: "Walking" },
    { field: "headingDeg", label: "Heading (°)", max: 359 },
    {
      field: "compass",
      label: "Compass",
      options: ["working", "interference", "missing"],
    },
    { field: "accuracyM", label: "Accuracy (m)", max: 120 },
  ],
  Phone: [
    { field: "isOnline", label: "Online" },
    { field: "barcodeText", label: "QR code in view", isText: true },
    { field: "isAppActive", label: "App in the foreground" },
    {
      field: "platform",
      label: "Map behaves as",
      options: ["android", "ios"],
      isReadAtLaunch: true,
    },
  ],
  Permissions: [
    {
      field: "locationAccess",
      label: "Location",
      options: ["granted", "approximate", "undetermined", "denied", "disabled"],
    },
    { field: "hasBackgroundLocationAccess", label: "Location while locked" },
    { field: "hasCameraAccess", label: "Camera" },
  ],
  "App store": [
    {
      field: "plan",
      label: "Plan",
      options: ["free", "pro"],
      isReadAtLaunch: true,
    },
    {
      field: "billingResult",
      label: "Next purchase",
      options: [
        "success",
        "purchase_cancelled",
        "purchase_failed",
        "billing_unavailable",
      ],
    },
  ],
};

/** Inputs for each field of the simulator. */
export function SimulatorControls({ simulator }) {
  const state = useStore(simulator);

  function changeField({ field, isReadAtLaunch }, value) {
    simulator.setState({ [field]: value });
    if (isReadAtLaunch) window.location.reload();
  }

  function changePosition(axis, value) {
    if (Number.isFinite(value))
      simulator.setState({ position: { ...state.position, [axis]: value } });
  }

  return (
    <>
      <fieldset>
        <legend>Position</legend>
        {Object.entries({ lat: "Latitude", lon: "Longitude" }).map(
          ([axis, label]) => (
            <label key={axis}>
              {label}
              <input
                type="number"
                step="0.0005"
                defaultValue={state.position[axis]}
                onChange={({ target }) =>
                  changePosition(axis, target.valueAsNumber)
                }
              />
            </label>
          ),
        )}
      </fieldset>
      {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {controls.map((control) => (
            <label key={control.field}>
              {control.label}
              <FieldInput
                {...control}
                value={state[control.field]}
                onChange={(value) => changeField(control, value)}
              />
            </label>
          ))}
        </fieldset>
      ))}
    </>
  );
}

function FieldInput({ options, max, isText, value, onChange }) {
  if (options) {
    return (
      <select value={value} onChange={({ target }) => onChange(target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    );
  }
  if (isText) {
    return (
      <input
        type="text"
        value={value ?? ""}
        onChange={({ target }) => onChange(target.value || null)}
      />
    );
  }
  if (max)
    return (
      <input
        type="number"
        min={0}
        max={max}
        value={value}
        onChange={({ target }) => onChange(Number(target.value))}
      />
    );
  return (
    <input
      type="checkbox"
      checked={value}
      onChange={({ target }) => onChange(target.checked)}
    />
  );
}
