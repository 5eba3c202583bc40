export { EditItemDialog } from "./EditItemDialog.jsx";
export { ItemList } from "./ItemList.jsx";
export { ItemPanel } from "./ItemPanel.jsx";
