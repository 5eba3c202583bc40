export { CrewsScreen as default } from "../features/crews/index.js";
