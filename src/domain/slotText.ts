import { formatCampusDate, formatInterval } from './formatTime';
import type { Person } from './freeTime';
import type { Slot } from './groupSchedule';

export function formatNames(people: readonly Person[]): string {
  return people.map(({ name }) => name).join(', ');
}

/** "Tue 12 Jan, 12:00–13:00" */
export function formatSlot(slot: Slot): string {
  return `${formatCampusDate(slot.date, 'short')}, ${formatInterval(slot)}`;
}

export function countPeople({ free, busy, unknown }: Slot): number {
  return free.length + busy.length + unknown.length;
}

/** "Everyone free" or "3 of 4 free" */
export function describeAttendance(slot: Slot): string {
  const total = countPeople(slot);
  return slot.free.length === total ? 'Everyone free' : `${slot.free.length} of ${total} free`;
}

/** The text to share. It names nobody, since it can reach people outside the group. */
export function buildInvitation(slot: Slot): string {
  return `Shall we meet on ${formatSlot(slot)}?`;
}
