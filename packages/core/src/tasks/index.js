export { createTask } from "./create-task.js";
