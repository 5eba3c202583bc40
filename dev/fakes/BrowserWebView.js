import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

const FRAME_STYLE = { width: "100%", height: "100%", border: 0 };

/** Stands in for react-native-webview with a same-origin iframe. Messages are strings, as on a phone. */
export function BrowserWebView({ ref, source, onMessage, containerStyle }) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage(message) {
      const event = new MessageEvent("message", { data: String(message) });
      frameRef.current?.contentWindow.dispatchEvent(event);
    },
  }));

  // A frame keeps its initial Window when its first navigation is to the same origin, so the
  // bridge exists before the page's scripts run.
  useLayoutEffect(() => {
    frameRef.current.contentWindow.ReactNativeWebView = {
      postMessage: (message) =>
        onMessage({ nativeEvent: { data: String(message) } }),
    };
  }, [onMessage]);

  return (
    <View style={containerStyle}>
      <iframe
        ref={frameRef}
        src={source.uri}
        title="WebView"
        tabIndex={-1}
        style={FRAME_STYLE}
      />
    </View>
  );
}
