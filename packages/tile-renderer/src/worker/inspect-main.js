import { inspect } from "./inspect.js";
import { serveJobs } from "./serve-jobs.js";

serveJobs({ inspect });
