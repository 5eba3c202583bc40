import { Banner } from "./Banner.js";
import { BottomSheet } from "./BottomSheet.js";
import { Button } from "./Button.js";
import { useStrings } from "./strings.js";
import { Text } from "./Text.js";
import { useAction } from "./use-action.js";

/**
 * Asks before a destructive action, with the safe choice under the thumb. It closes when
 * `onConfirm` resolves; a rejection is shown with the text from `describeError`.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmIcon,
  confirmVariant = "danger",
  cancelLabel,
  describeError,
  onConfirm,
  onClose,
}) {
  const t = useStrings();
  const { runAction, isRunning, error } = useAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={confirmVariant}
            icon={confirmIcon}
            label={confirmLabel}
            busy={isRunning}
            onPress={runAction}
          />
          <Button label={cancelLabel ?? t("cancel")} onPress={onClose} />
        </>
      }
    >
      <Text color="colorTextSecondary">{message}</Text>
      {error && <Banner title={describeError?.(error) ?? t("actionFailed")} />}
    </BottomSheet>
  );
}
