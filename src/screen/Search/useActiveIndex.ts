import {useState} from 'react';

/** Tracks the option that the arrow keys select. It wraps around, and returns to the first when `query` changes. */
export function useActiveIndex(optionCount: number, query: string) {
  const [selection, setSelection] = useState({query, index: 0});
  const activeIndex =
    selection.query === query && selection.index < optionCount
      ? selection.index
      : 0;
  return {
    activeIndex,
    moveActiveIndex: (step: 1 | -1) =>
      setSelection({
        query,
        index: (activeIndex + step + optionCount) % optionCount,
      }),
  };
}
