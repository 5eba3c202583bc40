export { SearchBox } from "./SearchBox.jsx";
export { SearchResult } from "./SearchResult.jsx";
