// The colours that the symbology standards name. They carry meaning, so they are not design tokens.
export const BLACK = "#000000";
export const NEAR_BLACK = "#333333";
export const WHITE = "#FFFFFF";
export const GREY = "#808080";
export const RED = "#FF0000";
export const DARK_RED = "#CC0000";
export const FIRE_EDGE_RED = "#E60000";
export const YELLOW = "#FFFF00";
export const ORANGE = "#FFAA00";
export const BLUE = "#0000FF";
export const NAVY = "#000080";
export const PURPLE = "#900090";
export const VIOLET = "#A900E6";
export const MAGENTA = "#FF00C5";
export const GREEN = "#009000";
export const ROUTE_GREEN = "#38A800";
