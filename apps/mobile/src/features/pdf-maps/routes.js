/** The path of the screen that shows a sheet's conversion. */
export const PROGRESS_PATHNAME = "/pdf-progress";

/** Returns the route to a sheet's conversion: its progress, its failure or the offer of full detail. */
export function getProgressRoute(pdfMapId, { opensWhenReady = false } = {}) {
  return {
    pathname: PROGRESS_PATHNAME,
    params: opensWhenReady ? { pdfMapId, next: "open" } : { pdfMapId },
  };
}

/** Returns the route to a sheet's pages as a document. */
export const getPageRoute = (pdfMapId) => ({
  pathname: "/pdf-page",
  params: { pdfMapId },
});

/** The Subscription screen, explaining that conversion needs Pro. */
export const SUBSCRIPTION_ROUTE = "/subscription?reason=pdf_conversion";
