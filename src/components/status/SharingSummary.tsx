import type { ReactNode } from 'react';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function SharingSummary(): ReactNode {
  return (
    <ListCard>
      <ListRow
        icon="eye-outline"
        tone="free"
        title="Friends see"
        subtitle="Your name, your status, your lunch time, and when you have classes over the next two weeks."
      />
      <ListRow
        icon="lock-closed-outline"
        title="Friends never see"
        subtitle="Your courses, rooms, lecturers, location, email or other friends."
      />
    </ListCard>
  );
}
