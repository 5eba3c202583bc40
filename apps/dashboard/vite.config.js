import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/dashboard/",
  plugins: [react()],
  worker: { format: "es" },
  build: {
    // The Content-Security-Policy allows no fonts or scripts as data URLs.
    assetsInlineLimit: 0,
    // MapLibre alone is about 1 MB.
    chunkSizeWarningLimit: 1500,
  },
});
