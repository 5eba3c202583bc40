import { formatDate } from "@flankline/core/units";
import { Calendar, CalendarSearch, Clock, Lock } from "lucide-react";
import { useState } from "react";
import {
  Button,
  Dialog,
  DialogActions,
  Menu,
  TextField,
} from "../../ui/index.js";
import { useServerNow } from "../map-data/index.js";
import { useUser } from "../session/index.js";
import {
  DEFAULT_RANGE,
  isDayRange,
  RANGE_DURATIONS_MS,
  resolveRange,
} from "./history-range.js";
import { useStrings } from "./strings.js";

const DAY_MS = 86_400_000;

function DayDialog({ onSelect, onClose }) {
  const t = useStrings();
  const [day, setDay] = useState("");

  function handleSubmit() {
    onSelect(day);
    onClose();
  }

  return (
    <Dialog
      title={t("ranges.chooseDay")}
      footer={
        <DialogActions disabled={!isDayRange(day)} onCancel={onClose}>
          {t("day.submit")}
        </DialogActions>
      }
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        label={t("day.label")}
        type="date"
        data-autofocus
        value={day}
        onChange={setDay}
      />
    </Dialog>
  );
}

/** Chooses the period of the history. Periods that need Pro carry a lock. */
export function RangeSelect({ range, onChange }) {
  const t = useStrings();
  const now = useServerNow();
  const maxDurationMs =
    (useUser().limits.trackHistoryDays ?? Infinity) * DAY_MS;
  const [isChoosingDay, setIsChoosingDay] = useState(false);

  const label = isDayRange(range)
    ? formatDate(resolveRange(range).from, now)
    : t([`ranges.${range}`, `ranges.${DEFAULT_RANGE}`]);
  const durationActions = Object.entries(RANGE_DURATIONS_MS).map(
    ([name, durationMs]) => ({
      label: t(`ranges.${name}`),
      icon: durationMs > maxDurationMs ? Lock : Clock,
      onSelect: () => onChange(name),
    }),
  );

  return (
    <>
      <Menu
        trigger={
          <Button variant="secondary" icon={Calendar} isCollapsible>
            {label}
          </Button>
        }
        actions={[
          ...durationActions,
          {
            label: t("ranges.chooseDay"),
            icon: CalendarSearch,
            onSelect: () => setIsChoosingDay(true),
          },
        ]}
      />
      {isChoosingDay && (
        <DayDialog
          onSelect={onChange}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </>
  );
}
