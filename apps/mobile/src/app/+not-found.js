export { NotFoundScreen as default } from "../features/home/index.js";
