import type { ReactNode } from 'react';
import { Typography } from './Typography';

/** Secondary text. */
export function Caption({
  children,
  centered,
}: {
  children: ReactNode;
  centered?: boolean;
}): ReactNode {
  return (
    <Typography variant="small" tone="neutral" centered={centered}>
      {children}
    </Typography>
  );
}
