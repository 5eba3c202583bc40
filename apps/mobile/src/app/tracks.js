export { TracksScreen as default } from "../features/tracks/index.js";
