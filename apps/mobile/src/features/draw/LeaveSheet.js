import { BottomSheet, Button, ButtonRow } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Asks what to do with an unsaved Draft, with the safe choice under the thumb. */
export function LeaveSheet({ draft, onDiscard, onFinishLater, onClose }) {
  const t = useStrings();

  return (
    <BottomSheet
      title={t("leave.title")}
      subtitle={t(draft.original ? "leave.editSubtitle" : "leave.subtitle", {
        noun: t(`nouns.${draft.sketch.type}`),
      })}
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            <Button
              grow
              variant="danger"
              label={t("leave.discard")}
              onPress={onDiscard}
            />
            <Button
              grow
              variant="secondary"
              label={t("leave.later")}
              onPress={onFinishLater}
            />
          </ButtonRow>
          <Button label={t("leave.stay")} onPress={onClose} />
        </>
      }
    />
  );
}
