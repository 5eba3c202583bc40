import { createBrowserRouter, Navigate } from "react-router";
import { MapsPage } from "../features/maps/index.js";
import { ErrorPage, MapLayout, NotFoundPage } from "../features/shell/index.js";
import { SignInGuard } from "../features/sign-in/index.js";
import { ViewerPage } from "../features/viewer/index.js";

const mapRoutes = [
  { index: true, Component: ViewerPage },
  {
    path: "people",
    lazy: {
      Component: async () =>
        (await import("../features/people/index.js")).PeoplePage,
    },
  },
  {
    path: "import",
    lazy: {
      Component: async () =>
        (await import("../features/import/index.js")).ImportPage,
    },
  },
  {
    path: "print",
    lazy: {
      Component: async () =>
        (await import("../features/print/index.js")).PrintPage,
    },
  },
];

/** Every page of the dashboard, behind sign-in. */
export const router = createBrowserRouter(
  [
    {
      Component: SignInGuard,
      ErrorBoundary: ErrorPage,
      HydrateFallback: () => null,
      children: [
        { index: true, element: <Navigate to="/maps" replace /> },
        { path: "maps", Component: MapsPage },
        { path: "join/:code", Component: MapsPage },
        { path: "maps/:mapId", Component: MapLayout, children: mapRoutes },
        { path: "*", Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL.replace(/\/$/, "") },
);
