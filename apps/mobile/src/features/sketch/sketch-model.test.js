import fc from "fast-check";
import {
  changeSketchType,
  clearSketch,
  convertSketchToShape,
  createSketch,
  flipSketch,
  insertVertex,
  placeVertex,
  removeVertex,
  selectVertex,
  undoSketchStep,
} from "./sketch-model.js";

const A = [0, 0];
const B = [2, 0];
const C = [2, 2];

test("a second press at the same position adds no vertex", () => {
  expect(placeVertex(createSketch("line", [A, B]), B).vertices).toEqual([A, B]);
});

test("a line extended from its start keeps its direction", () => {
  expect(
    placeVertex(createSketch("line", [B, C], "start"), A).vertices,
  ).toEqual([A, B, C]);
});

test("a vertex added to a saved area goes into the nearest side", () => {
  const sketch = createSketch("polygon", [A, B, C], "nearestEdge");

  expect(placeVertex(sketch, [1, -1]).vertices).toEqual([A, [1, -1], B, C]);
});

test("a placement moves the selected vertex", () => {
  const sketch = selectVertex(createSketch("line", [A, B]), 0);

  expect(placeVertex(sketch, C).vertices).toEqual([C, B]);
});

test("a third placement moves a circle's edge", () => {
  expect(placeVertex(createSketch("circle", [A, B]), C).vertices).toEqual([
    A,
    C,
  ]);
});

test("moving a circle's centre keeps its radius", () => {
  const sketch = selectVertex(createSketch("circle", [A, [0, 0.001]]), 0);

  expect(convertSketchToShape(placeVertex(sketch, C)).radiusM).toBeCloseTo(
    111.2,
    1,
  );
});

test("a circle's edge cannot be moved onto its centre", () => {
  expect(placeVertex(createSketch("circle", [A, B]), A).vertices).toEqual([
    A,
    B,
  ]);
});

test("a vertex inserted after an area's last goes on its closing side", () => {
  const sketch = selectVertex(createSketch("polygon", [A, B, C]), 2);

  expect(insertVertex(sketch).vertices).toEqual([A, B, C, [1, 1]]);
});

test("a vertex inserted across the antimeridian stays between its neighbours", () => {
  const sketch = selectVertex(
    createSketch("line", [
      [179, 0],
      [-177, 0],
    ]),
    0,
  );

  expect(insertVertex(sketch).vertices[1]).toEqual([-179, 0]);
});

test("undo restores a line that was changed to a point", () => {
  const point = changeSketchType(createSketch("line", [A, B, C]), "point");

  expect(undoSketchStep(point)).toMatchObject({
    type: "line",
    vertices: [A, B, C],
  });
});

test("an area with two vertices has no shape", () => {
  expect(convertSketchToShape(createSketch("polygon", [A, B]))).toBeNull();
});

test("a circle is a centre and a radius", () => {
  expect(convertSketchToShape(createSketch("circle", [A, [0, 0.001]]))).toEqual(
    {
      type: "circle",
      geometry: { type: "Point", coordinates: A },
      radiusM: expect.closeTo(111.2, 1),
    },
  );
});

test("undoing every step of any sequence restores the first vertices", () => {
  const degrees = fc.integer({ min: -80, max: 80 });
  const changes = fc.oneof(
    fc
      .tuple(degrees, degrees)
      .map((vertex) => (sketch) => placeVertex(sketch, vertex)),
    fc
      .constantFrom("point", "line", "polygon", "circle")
      .map((type) => (sketch) => changeSketchType(sketch, type)),
    fc.constantFrom(flipSketch, clearSketch, (sketch) =>
      removeVertex(selectVertex(sketch, 0)),
    ),
  );

  const property = fc.property(fc.array(changes), (changeList) => {
    let sketch = changeList.reduce(
      (current, change) => change(current),
      createSketch("line", [A, B, C]),
    );
    while (sketch.undoSteps.length > 0) sketch = undoSketchStep(sketch);
    expect(sketch.vertices).toEqual([A, B, C]);
  });
  fc.assert(property, { seed: 20_261_017, numRuns: 50 });
});
