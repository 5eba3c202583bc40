import { inspectPdf } from "./inspect.js";
import { serveJobs } from "./serve-jobs.js";

serveJobs({ inspect: inspectPdf });
