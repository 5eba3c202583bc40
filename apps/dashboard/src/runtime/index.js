export { defineStrings } from "./define-strings.js";
export { downloadFile } from "./download-file.js";
export { definePersistedStore } from "./persisted-store.js";
export { useNow } from "./use-now.js";
export { useSearchParam } from "./use-search-param.js";
export { useJob } from "./use-job.js";
