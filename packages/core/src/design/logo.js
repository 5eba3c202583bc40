/** The mark: a fire perimeter with one flank held (`linePath`) and one proposed (`dots`). */
export const LOGO = {
  size: 96,
  cornerRadius: 22,
  linePath: "M24 73V54c0-18 13-31 31-31h18M24.2 51H48",
  lineWidth: 11,
  dotRadius: 4,
  dots: [
    [73.5, 39.5],
    [71.5, 52.6],
    [64.4, 63.9],
    [53.4, 71.3],
    [40.4, 73.5],
  ],
};
