import { useState, type ReactNode } from 'react';
import { Button } from './Button';

const COLLAPSED_COUNT = 3;

/** Shows the first few of its children, and a button that shows the rest. */
export function Collapsible({ children }: { children: ReactNode[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChildren = isExpanded ? children : children.slice(0, COLLAPSED_COUNT);
  return (
    <>
      {visibleChildren}
      {visibleChildren.length < children.length && (
        <Button
          variant="plain"
          label={`Show all ${children.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
