import { Children, Component } from "react";
import { createStore } from "zustand/vanilla";
import {
  defineInstance,
  useInstance,
  useInstanceState,
  useServices,
} from "../../runtime/index.js";
import { Banner } from "../../ui/index.js";
import { useStrings } from "./strings.js";

const getLayerFailureStore = defineInstance(() =>
  createStore(() => ({ hasFailure: false, attemptCount: 0 })),
);

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}

/** Drops a layer that throws. Layer data is saved, so the error would otherwise block the map on every launch. */
export function IsolatedLayers({ children }) {
  const { errorReporter } = useServices();
  const store = useInstance(getLayerFailureStore);
  const attemptCount = useInstanceState(
    getLayerFailureStore,
    (state) => state.attemptCount,
  );

  function handleError(error) {
    errorReporter.reportError(error);
    store.setState({ hasFailure: true });
  }

  return Children.map(children, (layer) => (
    <ErrorBoundary key={attemptCount} onError={handleError}>
      {layer}
    </ErrorBoundary>
  ));
}

/** Says that `IsolatedLayers` dropped a layer, so that its absence is not read as "nothing there". */
export function LayerFailureBanner() {
  const t = useStrings();
  const store = useInstance(getLayerFailureStore);
  const { hasFailure, attemptCount } = useInstanceState(getLayerFailureStore);
  if (!hasFailure) return null;

  const retryLayers = () =>
    store.setState({ hasFailure: false, attemptCount: attemptCount + 1 });
  return (
    <Banner
      floating
      title={t("error.layer")}
      action={{ label: t("error.retry"), onPress: retryLayers }}
    />
  );
}
