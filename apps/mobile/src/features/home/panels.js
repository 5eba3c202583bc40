/** The component of each panel name that `openPanel` accepts. It receives the parameters as props. */
export const PANELS = {};
