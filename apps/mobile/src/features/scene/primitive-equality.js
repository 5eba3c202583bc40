function areValuesEqual(first, second) {
  if (first === second) return true;
  if (!Array.isArray(first) || !Array.isArray(second)) return false;
  return (
    first.length === second.length &&
    first.every((value, index) => areValuesEqual(value, second[index]))
  );
}

function areFieldsEqual(first, second) {
  return Object.keys({ ...first, ...second }).every((fieldName) =>
    areValuesEqual(first[fieldName], second[fieldName]),
  );
}

/**
 * Returns a `memo` comparator that compares the primitive in the prop `propName` by value. Every
 * scene has new primitive objects, but a pan leaves most of them the same.
 */
export function comparePrimitiveProp(propName) {
  return (
    { [propName]: previousPrimitive, ...previousProps },
    { [propName]: nextPrimitive, ...nextProps },
  ) =>
    areFieldsEqual(previousProps, nextProps) &&
    areFieldsEqual(previousPrimitive, nextPrimitive);
}
