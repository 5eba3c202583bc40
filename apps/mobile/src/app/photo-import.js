export { PhotoImportScreen as default } from "../features/photos/index.js";
