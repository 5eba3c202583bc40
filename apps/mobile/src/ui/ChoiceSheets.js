import { BottomSheet } from "./BottomSheet.js";
import { ListGroup } from "./ListGroup.js";
import { ListRow, RadioRow } from "./ListRow.js";

/** A row's menu. Each action has `ListRow`'s props, and a falsy one is left out. It closes before the action runs. */
export function ActionSheet({ actions, ...sheetProps }) {
  function selectAction(action) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup plain>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

/** Chooses one of `options`, each `{ value, label, description }`, and closes. */
export function OptionSheet({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}) {
  function selectOption(option) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
      {children}
    </BottomSheet>
  );
}
