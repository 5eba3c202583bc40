import { useSearchParams } from "react-router";

/** Like `useState`, for a value in the URL's query. The default value is left out of the URL. */
export function useSearchParam(name, defaultValue = null, allowedValues) {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value) {
    const nextParams = new URLSearchParams(searchParams);
    if (value === defaultValue) nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true });
  }

  const text = searchParams.get(name);
  const isAllowed = text !== null && (allowedValues?.includes(text) ?? true);
  return [isAllowed ? text : defaultValue, setValue];
}
