import { useState } from "react";

const KEY_STEP_PT = 40;
const KEY_OFFSETS = {
  ArrowLeft: [KEY_STEP_PT, 0],
  ArrowRight: [-KEY_STEP_PT, 0],
  ArrowUp: [0, KEY_STEP_PT],
  ArrowDown: [0, -KEY_STEP_PT],
};

function readPagePoint({ clientX, clientY, currentTarget }) {
  return new DOMPoint(clientX, clientY).matrixTransform(
    currentTarget.getScreenCTM().inverse(),
  );
}

/**
 * Moves the map inside its frame by pointer or arrow keys. `onPan` gets `[dx, dy]` in page units when a
 * drag ends; until then it is in `offset`.
 */
export function useFrameDrag(onPan) {
  const [drag, setDrag] = useState(null);

  const handlers = {
    onPointerDown(event) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ start: readPagePoint(event), offset: [0, 0] });
    },
    onPointerMove(event) {
      if (!drag) return;
      const { x, y } = readPagePoint(event);
      setDrag({ ...drag, offset: [x - drag.start.x, y - drag.start.y] });
    },
    onLostPointerCapture() {
      if (drag) onPan(drag.offset);
      setDrag(null);
    },
    onKeyDown(event) {
      if (!(event.key in KEY_OFFSETS)) return;
      event.preventDefault();
      onPan(KEY_OFFSETS[event.key]);
    },
  };

  return { offset: drag?.offset ?? [0, 0], handlers };
}
