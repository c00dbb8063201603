import { useEffect, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const indexes = new WeakMap<Element, number>();

function putInOrder(list: Element): void {
  const cells = [...list.children].sort(
    (first, second) => (indexes.get(first) ?? 0) - (indexes.get(second) ?? 0),
  );
  // A cell that is moved loses the focus, so the others are placed around the one that has it.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  cells.slice(fixed).reduce((above, cell) => {
    if (above.nextElementSibling !== cell) above.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((below, cell) => {
    if (below.previousElementSibling !== cell) below.before(cell);
    return cell;
  });
}

interface Props extends ViewProps {
  index: number;
  ref: RefObject<(View & Element) | null>;
}

/** FlashList reuses a cell where it stands, but Tab and screen readers go by the document's order. */
export function ListCell({ index, ref, ...view }: Props): ReactNode {
  useEffect(() => {
    const cell = ref.current;
    if (!cell) return;
    indexes.set(cell, index);
    // By then, every cell has its new index.
    const timer = setTimeout(() => cell.parentElement && putInOrder(cell.parentElement));
    return () => clearTimeout(timer);
  }, [index, ref]);
  return <View ref={ref} {...view} />;
}
