import { useSearchParam } from "../../runtime/index.js";

/** What is selected on the map, as `{ kind, id }` or null. It is in the URL, so it can be linked to. */
export function useSelection() {
  const [selected, setSelected] = useSearchParam("selected");

  return {
    selection: selected?.match(/^(?<kind>[a-z]+)\.(?<id>.+)$/)?.groups ?? null,
    select: (kind, id) => setSelected(`${kind}.${id}`),
    clearSelection: () => setSelected(null),
  };
}
