export { TrackDetailScreen as default } from "../features/tracks/index.js";
