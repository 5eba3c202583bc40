import { useRouter } from "expo-router";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import Navigation from "lucide-react-native/icons/navigation";
import { useState } from "react";
import { Button, ButtonRow } from "../../ui/index.js";
import { DirectionsSheet } from "./DirectionsSheet.js";
import { useStrings } from "./strings.js";

/** Opens `DirectionsSheet` for `target`. `component` draws it, with any other props. */
export function DirectionsButton({
  target,
  component: Component = Button,
  ...buttonProps
}) {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Component
        icon={CornerUpRight}
        label={t("title")}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <DirectionsSheet target={target} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** Opens the compass. With an `itemId` or a crew's `userId`, the compass follows a `target` that moves. */
export function NavigateButton({ target, ...buttonProps }) {
  const t = useStrings();
  const router = useRouter();
  const { lat, lon, name: targetName, itemId, userId } = target;
  const params = {
    lat,
    lon,
    ...(targetName && { name: targetName }),
    ...(itemId && { itemId }),
    ...(userId && { userId }),
  };

  return (
    <Button
      grow
      icon={Navigation}
      label={t("navigate")}
      // Unlike `push`, this opens one compass on a double tap.
      onPress={() => router.navigate({ pathname: "/compass", params })}
      {...buttonProps}
    />
  );
}

/** Directions and Navigate side by side, for the footer of a detail sheet. */
export function NavigationButtons({ target }) {
  return (
    <ButtonRow>
      <DirectionsButton target={target} variant="secondary" grow />
      <NavigateButton target={target} />
    </ButtonRow>
  );
}
