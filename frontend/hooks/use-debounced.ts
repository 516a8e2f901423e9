import { useEffect, useState } from 'react';

/** The value once it has stood still, for searches that ask the server. */
export function useDebounced<Value>(value: Value, waitMs = 250, initial = value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
