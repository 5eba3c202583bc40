import { readFile } from "node:fs/promises";
import path from "node:path";
import {
  buildFeatureCollection,
  buildPointFeature,
  EXERCISE_DIRECTORY,
  listExerciseRecords,
} from "./exercise-feeds.js";

const buildImageUrl = (url, camera) =>
  `${url.origin}/camera-images/${camera.id}`;

function serveNswLiveTraffic({ nowMs, url }) {
  const features = listExerciseRecords("camera", nowMs).map((camera) => ({
    id: camera.id,
    ...buildPointFeature(camera, {
      region: camera.group,
      title: camera.name,
      direction: camera.direction[0].toUpperCase(),
      href: buildImageUrl(url, camera),
    }),
  }));
  return Response.json(buildFeatureCollection(features));
}

function serveQldTraffic({ nowMs, url }) {
  const cameras = url.pathname.endsWith("/webcameras.geojson")
    ? listExerciseRecords("camera", nowMs, [152.4, -26.6])
    : [];
  const features = cameras.map((camera) =>
    buildPointFeature(camera, {
      id: camera.number,
      description: camera.name,
      direction: camera.direction,
      district: camera.group,
      image_url: buildImageUrl(url, camera),
    }),
  );
  return Response.json(buildFeatureCollection(features));
}

function serveCaltrans({ nowMs, url }) {
  const cameras = url.pathname.endsWith("D03.json")
    ? listExerciseRecords("camera", nowMs, [-120.6, 38.8])
    : [];
  const data = cameras.map((camera) => ({
    cctv: {
      index: String(camera.number),
      inService: String(camera.isOnline),
      location: {
        district: "3",
        locationName: camera.name,
        direction: camera.direction,
        latitude: String(camera.lat),
        longitude: String(camera.lon),
      },
      imageData: { static: { currentImageURL: buildImageUrl(url, camera) } },
    },
  }));
  return Response.json({ data });
}

/** A camera that has stopped keeps serving its last image, as real ones do. */
async function serveCameraImage({ nowMs, url }) {
  const camera = listExerciseRecords("camera", nowMs).find(({ id }) =>
    url.pathname.endsWith(id),
  );
  if (!camera) return new Response(null, { status: 404 });

  const fileName =
    camera.number % 2 === 1 ? "photo-ridge-road.jpg" : "photo-smoke-column.jpg";
  return new Response(await readFile(path.join(EXERCISE_DIRECTORY, fileName)), {
    headers: {
      "Content-Type": "image/jpeg",
      "Last-Modified": camera.time.toUTCString(),
    },
  });
}

/** Handlers by provider id, and for their images. */
export const CAMERA_ROUTES = {
  "nsw-live-traffic": serveNswLiveTraffic,
  "qld-traffic": serveQldTraffic,
  caltrans: serveCaltrans,
  "camera-images": serveCameraImage,
};
