import { useCallback, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import {
  useInstance,
  useInstanceState,
  useIsAppActive,
  useServices,
} from "../../runtime/index.js";
import { getTileRenderer } from "./tile-renderer-instance.js";

// An address outside the list would be opened in the browser, so all pass and are then refused.
const ALL_ORIGINS = ["*"];

/** Mounts the renderer's WebView while it has jobs. It belongs at the root, so that jobs outlive screens. */
export function TileRendererHost() {
  const session = useInstanceState(getTileRenderer, (state) => state.session);
  return session && <RendererWebView key={session.id} session={session} />;
}

function RendererWebView({ session }) {
  const { WebView, errorReporter } = useServices();
  const tileRenderer = useInstance(getTileRenderer);
  const isAppActive = useIsAppActive();
  const { client, pageUri, readAccessUri, setWebView } = session;

  useEffect(() => client.setSuspended(!isAppActive), [client, isAppActive]);

  const handleMessage = useCallback(
    ({ nativeEvent }) => client.receiveMessage(nativeEvent.data),
    [client],
  );
  const handleTermination = () =>
    tileRenderer.closeSession().catch(errorReporter.reportError);

  function handleLoadError({ nativeEvent: { description } }) {
    errorReporter.reportError(
      new Error(`renderer.html failed to load: ${description}`),
    );
    handleTermination();
  }

  // iOS may report the page under /private/var for /var, so only the file's name is compared.
  const isRendererPage = ({ url }) =>
    url.startsWith("file://") && url.endsWith("/renderer.html");

  return (
    <View aria-hidden style={styles.host}>
      <WebView
        ref={setWebView}
        source={{ uri: pageUri }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isRendererPage}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={readAccessUri}
        onMessage={handleMessage}
        onError={handleLoadError}
        onContentProcessDidTerminate={handleTermination}
        onRenderProcessGone={handleTermination}
        containerStyle={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The OS throttles a WebView that is hidden or has no size.
  host: {
    position: "absolute",
    left: 0,
    bottom: 0,
    width: 2,
    height: 2,
    opacity: 0.02,
    overflow: "hidden",
    pointerEvents: "none",
  },
  webView: { flex: 1 },
});
