import { useState } from "react";
import { useInstance } from "../../runtime/index.js";
import { ListRow, OptionSheet } from "../../ui/index.js";
import { getPreferencesStore, usePreferences } from "../preferences/index.js";

/** Shows the value of the preference `field`, and opens a sheet of its `options`. */
export function PreferenceRow({ field, icon, title, options }) {
  const store = useInstance(getPreferencesStore);
  const value = usePreferences()[field];
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(newValue) => store.setState({ [field]: newValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
