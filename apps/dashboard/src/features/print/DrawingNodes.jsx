import { buildTileUrl } from "@flankline/core/layers";
import { memo } from "react";
import { useApiClient } from "../session/index.js";

const formatMatrix = (transform) => `matrix(${transform.join(" ")})`;

function GroupNode({ node, sourceId }) {
  return (
    <g transform={formatMatrix(node.transform)}>
      <DrawingNodes nodes={node.children} sourceId={sourceId} />
    </g>
  );
}

function PathNode({
  node: {
    d,
    fill = "none",
    fillRule,
    stroke,
    strokeWidth,
    dash,
    lineCap,
    opacity,
  },
}) {
  return (
    <path
      d={d}
      fill={fill}
      fillRule={fillRule}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={dash?.join(" ")}
      strokeLinecap={lineCap}
      opacity={opacity}
    />
  );
}

/** `textLength` holds the browser to the width that the PDF will have. */
function TextNode({ node: { text, x, y, width, size, weight, colour, halo } }) {
  return (
    <text
      x={x}
      y={y}
      textLength={width}
      fontSize={size}
      fontWeight={weight}
      fill={colour}
      stroke={halo?.colour}
      strokeWidth={halo?.width}
      paintOrder="stroke"
    >
      {text}
    </text>
  );
}

/** A tile that fails to load is blank in the PDF, so the browser's broken-image icon is hidden. */
function TileNode({ node, sourceId }) {
  const url = buildTileUrl(useApiClient().baseUrl, sourceId, node.tile);
  const hideImage = (event) =>
    event.target.setAttribute("visibility", "hidden");
  return (
    <image
      key={url}
      href={url}
      width={1}
      height={1}
      preserveAspectRatio="none"
      transform={formatMatrix(node.transform)}
      // eslint-disable-next-line react/no-unknown-property -- React does dispatch it for SVG images.
      onError={hideImage}
    />
  );
}

const NODE_COMPONENTS = {
  group: GroupNode,
  path: PathNode,
  text: TextNode,
  tile: TileNode,
};

/** Draws the nodes of a laid-out page as SVG. */
export const DrawingNodes = memo(function DrawingNodes({ nodes, sourceId }) {
  return nodes.map((node, index) => {
    const NodeComponent = NODE_COMPONENTS[node.kind];
    const key = node.tile
      ? `${node.tile.z}/${node.tile.x}/${node.tile.y}`
      : index;
    return <NodeComponent key={key} node={node} sourceId={sourceId} />;
  });
});
