export { JoinScreen as default } from "../features/sharing/index.js";
