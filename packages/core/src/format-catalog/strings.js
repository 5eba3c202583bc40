const LEFT_OUT = "Left out: {{list}}.";
const SUPPORTED_FORMATS = "KML, KMZ, GPX, GeoJSON or zipped Shapefile";

/** i18next resources about file formats, shared by the phone and the dashboard. */
export const FORMAT_STRINGS = {
  supportedFormats: SUPPORTED_FORMATS,
  format: {
    kml: { name: "KML", purpose: "Most map viewers" },
    gpx: { name: "GPX", purpose: "GPS units" },
    geojson: { name: "GeoJSON", purpose: "Web maps" },
    shapefile: { name: "Shapefile", purpose: "Desktop GIS" },
    pdf: { name: "PDF", purpose: "Ready to print" },
    kmz: { name: "KMZ", purpose: "With symbols" },
    mbtiles: { name: "MBTiles", purpose: "Offline overlay" },
    photoZip: { name: "ZIP", purpose: "Original files" },
    photoReport: { name: "PDF report", purpose: "With notes" },
  },
  count: {
    item_one: "1 item",
    item_other: "{{count}} items",
    photo_one: "1 photo",
    photo_other: "{{count}} photos",
    point_one: "1 point",
    point_other: "{{count}} points",
    line_one: "1 line",
    line_other: "{{count}} lines",
    polygon_one: "1 area",
    polygon_other: "{{count}} areas",
  },
  example: {
    row: "row {{row}}",
    part: "part of {{subject}}",
    more: "{{count}} more",
    list: "{{others}} and {{last}}",
  },
  skipped: {
    no_geometry: {
      title_one: "1 feature has no position",
      title_other: "{{count}} features have no position",
      message: LEFT_OUT,
    },
    invalid_coordinates: {
      title_one: "1 feature has unreadable coordinates",
      title_other: "{{count}} features have unreadable coordinates",
      message: `${LEFT_OUT} Coordinates must be plain numbers with a decimal point.`,
    },
    out_of_range: {
      title_one: "1 feature is off the globe",
      title_other: "{{count}} features are off the globe",
      message: `${LEFT_OUT} Latitude and longitude may be swapped, or be grid metres. Save the file again in WGS 84.`,
    },
    too_few_points: {
      title_one: "1 feature has too few points",
      title_other: "{{count}} features have too few points",
      message: `${LEFT_OUT} A line needs two points and an area needs three.`,
    },
    too_many_points: {
      title_one: "1 area has too many points",
      title_other: "{{count}} areas have too many points",
      message: `${LEFT_OUT} Simplify or split the outline, then import it again.`,
    },
    unsupported_geometry: {
      title_one: "1 feature is not a point, line or area",
      title_other: "{{count}} features are not points, lines or areas",
      message: LEFT_OUT,
    },
    network_link: {
      title_one: "1 network link is not followed",
      title_other: "{{count}} network links are not followed",
      message: `${LEFT_OUT} Download the linked file and import that.`,
    },
    unread_file: {
      title_one: "1 file inside this ZIP is not read",
      title_other: "{{count}} files inside this ZIP are not read",
      message: `${LEFT_OUT} Import each on its own, as a ${SUPPORTED_FORMATS}.`,
    },
    image_overlay: {
      title_one: "1 image overlay is not imported",
      title_other: "{{count}} image overlays are not imported",
      message: LEFT_OUT,
    },
  },
  importWarning: {
    assumed_wgs84: {
      title: "Check the positions",
      message:
        "There is no .prj file for {{list}}, so WGS 84 is assumed. Data on an older datum can be 200 m out.",
    },
    missing_attributes: {
      title: "Names and notes are missing",
      message:
        "There is no .dbf file for {{list}}. Zip it with the other files to keep them.",
    },
    unreadable_text: {
      title: "Some letters cannot be read",
      message:
        "They are missing from {{list}}. Save the file again as UTF-8 to keep them.",
    },
    notes_shortened: {
      title_one: "1 note is too long",
      title_other: "{{count}} notes are too long",
      message: "The end will be cut off for {{list}}.",
    },
    line_split: {
      title_one: "1 long line will be split",
      title_other: "{{count}} long lines will be split",
      message: "Every point of {{list}} is kept, in sections that join.",
    },
  },
  importError: {
    file_too_large: {
      title: "This file is over 50 MB",
      message: "Split it, or save only the area that you need.",
    },
    archive_too_large: {
      title: "This file is over 200 MB when unzipped",
      message: "Zip only the layers that you need.",
    },
    empty_file: {
      title: "This file is empty",
      message: "Download it or ask for it again.",
    },
    empty_archive: {
      title: "There is no map data to read in this ZIP",
      message:
        "It needs a Shapefile (.shp), KML, GPX or GeoJSON file inside. If it holds another ZIP or a KMZ, unzip it and import that.",
    },
    unsupported_format: {
      title: "Flankline cannot read this kind of file",
      message: `Choose a ${SUPPORTED_FORMATS}.`,
    },
    pdf_file: {
      title: "This is a PDF",
      message: "Import it from PDF maps in the phone app.",
    },
    unzipped_shapefile: {
      title: "This is one part of a Shapefile",
      message:
        "Zip the .shp, .shx, .dbf and .prj files together, then import the ZIP.",
    },
    damaged: {
      title: "This file is damaged or incomplete",
      message: "Download or export it again.",
    },
    invalid_json: {
      title: "This file is not valid GeoJSON",
      message:
        "It may be cut short, or contain NaN, a comment or a comma too many. Export it again.",
    },
    unsupported_compression: {
      title: "This ZIP uses a compression that Flankline can't read",
      message: "Zip the files again with the standard Deflate method.",
    },
    password_required: {
      title: "This ZIP has a password",
      message: "Zip the files again without one.",
    },
    unknown_encoding: {
      title: "The text in this file cannot be read",
      message: "It is saved as {{encoding}}. Save it again as UTF-8.",
    },
    missing_projection: {
      title: "The .prj file is missing",
      message:
        "{{layerName}} uses grid coordinates and cannot be placed without it. Zip it with the other files.",
    },
    projection_mismatch: {
      title: "The coordinates do not match the projection",
      message:
        "{{layerName}} is in degrees but is marked as {{crsName}}. Correct its projection and save it again.",
    },
    unsupported_projection: {
      title: "This projection is not supported",
      message: "The file cannot be placed safely. Save it again in WGS 84.",
    },
    unknown_datum: {
      title: "This datum is not known",
      message:
        "Positions in {{crsName}} could be hundreds of metres out. Save the file again in WGS 84.",
    },
    datum_outside_area: {
      title: "The datum does not fit this area",
      message:
        "The file is marked {{crsName}}, which is not used where its features are. Correct its datum and save it again.",
    },
    no_items: {
      title: "There is nothing to import",
      message:
        "This file has no points, lines or areas that can be placed on a map.",
    },
    unreadable: {
      title: "Could not read this file",
      message: "Choose it again, or ask for another copy.",
    },
  },
  exportWarning: {
    long_text: {
      title_one: "1 name or note is too long for a Shapefile",
      title_other: "{{count}} names or notes are too long for a Shapefile",
      message: "The full text is in a CSV file inside the ZIP.",
    },
    missing_tiles: {
      title: "Part of the basemap is missing",
      message:
        "It could not be loaded for the whole page. The items and the grid are complete.",
    },
    no_basemap: {
      title: "There is no basemap on this page",
      message:
        "None could be loaded for this area. The items and the grid are complete.",
    },
    items_off_page: {
      title_one: "1 item is off the page",
      title_other: "{{count}} items are off the page",
      message: "Choose a larger page or a wider scale to fit everything.",
    },
    clustered_items: {
      title: "{{count}} items are too close to print apart",
      message:
        "They are shown as counts. Choose a larger page or a closer scale to see each symbol.",
    },
    unmeasured_areas: {
      title_one: "1 burnt area is not in the total",
      title_other: "{{count}} burnt areas are not in the total",
      message:
        "An outline that crosses itself cannot be measured. Edit its shape to include it.",
    },
    missing_glyphs: {
      title: "Some characters cannot be printed",
      message:
        "The map’s typeface does not have them, so they print without their accent or as a question mark.",
    },
    missing_photos: {
      title_one: "1 photo is not available",
      title_other: "{{count}} photos are not available",
      message:
        "The details are listed without the picture. Export again when the map has synced.",
    },
  },
};
