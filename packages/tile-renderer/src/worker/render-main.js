import { planCrop } from "./plan-crop.js";
import { renderPages } from "./render-pages.js";
import { renderTiles } from "./render-tiles.js";
import { serveJobs } from "./serve-jobs.js";

serveJobs({ planCrop, renderPages, renderTiles });
