import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import { Button } from './Button';

interface Props {
  collapsedCount?: number;
  /** Wraps the visible children. */
  Container?: ComponentType<{ children: ReactNode }>;
  children: ReactNode[];
}

/** Shows the first few of its children, and a button that shows the rest. */
export function Collapsible({
  collapsedCount = 3,
  Container = Fragment,
  children,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChildren = isExpanded ? children : children.slice(0, collapsedCount);
  return (
    <>
      <Container>{visibleChildren}</Container>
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
