import { useLayoutEffect } from "react";
import { RouterProvider } from "react-router";
import { useThemeName } from "../features/preferences/index.js";
import { SessionProvider } from "../features/session/index.js";
import { applyTheme, SnackbarProvider } from "../ui/index.js";
import { router } from "./router.jsx";

/** The dashboard, as a client of the server at `apiUrl`. */
export function App({ apiUrl }) {
  const themeName = useThemeName();
  useLayoutEffect(() => applyTheme(themeName), [themeName]);

  return (
    <SessionProvider apiUrl={apiUrl}>
      <SnackbarProvider>
        {/* The selection is in the URL. A transition would keep the previous item's Edit button on screen while the map redraws. */}
        <RouterProvider router={router} useTransitions={false} />
      </SnackbarProvider>
    </SessionProvider>
  );
}
