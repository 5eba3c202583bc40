import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/dashboard/",
  plugins: [react()],
  worker: { format: "es" },
  build: {
    // The Content-Security-Policy allows no fonts or scripts as data URLs.
    assetsInlineLimit: 0,
    // The first page needs MapLibre and the table of coordinate systems.
    chunkSizeWarningLimit: 3000,
  },
});
