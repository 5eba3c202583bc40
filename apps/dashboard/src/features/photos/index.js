export { PhotoCarousel } from "./PhotoCarousel.jsx";
export { PhotoLayer } from "./PhotoLayer.jsx";
export { PhotoList } from "./PhotoList.jsx";
export { PhotoPanel } from "./PhotoPanel.jsx";
