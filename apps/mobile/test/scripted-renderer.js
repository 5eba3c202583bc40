/**
 * Plays the renderer's page for each WebView that `tileRenderer` asks for. A test takes each job with
 * `waitForJob` and answers it.
 */
export function createScriptedRenderer(tileRenderer) {
  const startedJobs = [];
  const waitingResolvers = [];

  function connectPage({ client, setWebView }) {
    const outputResolvers = new Map();
    const sendMessage = (message) =>
      client.receiveMessage(JSON.stringify(message));

    function createJob({ jobId, jobName, parameters }) {
      return {
        jobName,
        parameters,
        /** Resolves when the app has acknowledged the output or cancelled the job. */
        sendOutput: (output) =>
          new Promise((resolve) => {
            outputResolvers.set(jobId, resolve);
            sendMessage({ type: "output", jobId, output });
          }),
        sendResult: (result) => sendMessage({ type: "result", jobId, result }),
        sendError: (code) =>
          sendMessage({ type: "error", jobId, error: { code, message: code } }),
      };
    }

    setWebView({
      postMessage(text) {
        const message = JSON.parse(text);
        if (message.type !== "start")
          return outputResolvers.get(message.jobId)?.();
        if (waitingResolvers.length > 0)
          return waitingResolvers.shift()(createJob(message));
        startedJobs.push(createJob(message));
      },
    });
    sendMessage({ type: "ready" });
  }

  tileRenderer.store.subscribe(
    ({ session }) => session && connectPage(session),
  );

  return {
    waitForJob: async () =>
      startedJobs.shift() ??
      new Promise((resolve) => waitingResolvers.push(resolve)),

    /** Resolves once the WebView is unmounted, which happens when all work has ended. */
    async waitUntilIdle() {
      do await new Promise((resolve) => setTimeout(resolve));
      while (tileRenderer.store.getState().session);
    },
  };
}
