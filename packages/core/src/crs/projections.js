import { normalizeName } from "./normalize-name.js";

/** By PROJ id: the display name, followed by the other names that OGC and Esri WKT use. */
const PROJECTION_NAMES = {
  longlat: ["Latitude and longitude", "longlat"],
  utm: ["UTM"],
  tmerc: [
    "Transverse Mercator",
    "Gauss_Kruger",
    "Transverse_Mercator_South_Orientated",
    "Transverse_Mercator_Complex",
  ],
  lcc: [
    "Lambert conformal conic",
    "Lambert_Conformal_Conic_1SP",
    "Lambert_Conformal_Conic_2SP",
    "Lambert Conic Conformal (1SP)",
    "Lambert Conic Conformal (2SP)",
  ],
  aea: ["Albers equal area", "Albers", "Albers_Conic_Equal_Area"],
  merc: [
    "Mercator",
    "Mercator_1SP",
    "Mercator_2SP",
    "Mercator (variant A)",
    "Mercator (variant B)",
  ],
  webmerc: [
    "Web Mercator",
    "Mercator_Auxiliary_Sphere",
    "Popular_Visualisation_Pseudo_Mercator",
  ],
  omerc: [
    "Oblique Mercator",
    "Hotine_Oblique_Mercator",
    "Hotine_Oblique_Mercator_Azimuth_Natural_Origin",
    "Hotine_Oblique_Mercator_Azimuth_Center",
    "Hotine Oblique Mercator (variant A)",
    "Hotine Oblique Mercator (variant B)",
    "Rectified_Skew_Orthomorphic_Natural_Origin",
    "Rectified_Skew_Orthomorphic_Center",
  ],
  somerc: ["Swiss oblique Mercator", "Swiss_Oblique_Cylindrical"],
  poly: ["Polyconic", "American_Polyconic"],
  stere: [
    "Stereographic",
    "Polar_Stereographic",
    "Stereographic_North_Pole",
    "Stereographic_South_Pole",
    "Polar Stereographic (variant A)",
    "Polar Stereographic (variant B)",
  ],
  sterea: ["Oblique stereographic", "Double_Stereographic"],
  laea: ["Lambert azimuthal equal area"],
  aeqd: ["Azimuthal equidistant"],
  eqdc: ["Equidistant conic"],
  eqc: ["Equidistant cylindrical", "Equirectangular", "Plate_Carree"],
  cea: ["Cylindrical equal area", "Lambert Cylindrical Equal Area"],
  mill: ["Miller cylindrical"],
  cass: ["Cassini", "Cassini_Soldner"],
  nzmg: ["New Zealand Map Grid"],
  krovak: ["Krovak", "Krovak (North Orientated)"],
  bonne: ["Bonne"],
  gnom: ["Gnomonic"],
  ortho: ["Orthographic"],
  sinu: ["Sinusoidal"],
  moll: ["Mollweide"],
  robin: ["Robinson"],
  eqearth: ["Equal Earth"],
};

/** Returns the PROJ id of a WKT projection name, or undefined if it is not supported. */
export function findProjectionId(wktName) {
  const key = normalizeName(wktName);
  return Object.keys(PROJECTION_NAMES).find((id) =>
    PROJECTION_NAMES[id].map(normalizeName).includes(key),
  );
}

/** Returns the display name of a PROJ id, or undefined if it is not supported. */
export function findProjectionName(projectionId) {
  return PROJECTION_NAMES[projectionId]?.[0];
}
