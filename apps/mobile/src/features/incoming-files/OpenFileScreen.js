import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../runtime/index.js";
import { Button, EmptyState, Screen, SkeletonRows } from "../../ui/index.js";
import { useStartPdfImport } from "../pdf-maps/index.js";
import { decodeFileParameter } from "./incoming-route.js";
import { receiveFile } from "./receive-file.js";
import { useStrings } from "./strings.js";

/** Receives a file from "Open with Flankline", then gives way to the importer for its type. */
export function OpenFileScreen() {
  const uri = decodeFileParameter(useLocalSearchParams().file);
  return uri ? <IncomingFile key={uri} uri={uri} /> : <Redirect href="/" />;
}

function IncomingFile({ uri }) {
  const t = useStrings();
  const router = useRouter();
  const services = useServices();
  const startPdfImport = useStartPdfImport();
  const [error, setError] = useState(null);

  const openImporter = useEffectEvent(({ path, fileName, isPdf }) => {
    if (isPdf)
      startPdfImport(
        { source: path, fileName, isTemporary: true },
        { replacesScreen: true },
      );
    else
      router.replace({ pathname: "/import", params: { path, name: fileName } });
  });

  useEffect(() => {
    let isMounted = true;
    receiveFile(services, uri).then(
      (file) => isMounted && openImporter(file),
      setError,
    );
    return () => {
      isMounted = false;
    };
  }, [services, uri]);

  return (
    <Screen
      surface
      closeIcon
      title={t("title")}
      footer={
        error && (
          <Button label={t("close")} onPress={() => router.dismissTo("/")} />
        )
      }
    >
      {error ? (
        <EmptyState
          warning
          icon={FileX}
          title={t("failedTitle")}
          message={t([`failed.${error.code}`, "failed.unknown"])}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
