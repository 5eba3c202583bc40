export { sortItems } from "./item-search.js";
export { ItemBrowser } from "./ItemBrowser.js";
export { ItemChooserPanel } from "./ItemChooserPanel.js";
export { ItemPanel } from "./ItemPanel.js";
export { ItemRow } from "./ItemRow.js";
export { ItemsLayer } from "./ItemsLayer.js";
export { ItemsScreen } from "./ItemsScreen.js";
export { useItemObstacles } from "./items-scene-store.js";
