import { randomUUID } from 'node:crypto';
import type { PortalFault, PortalPerson, PortalStudent } from './portalProtocol';

/** Changes what a running stand-in portal serves. Null removes a value. */
interface PortalClient {
  setFeed(studentId: string, feed: string | null): Promise<void>;
  setPerson(studentId: string, person: PortalPerson | null): Promise<void>;
  setFault(studentId: string, fault: PortalFault | null): Promise<void>;
  /** Returns a new secret link to the student's feed, and revokes the previous one. */
  issueFeedLink(studentId: string): Promise<string>;
}

export function createPortalClient(portalUrl: string): PortalClient {
  async function updateStudent(studentId: string, changes: PortalStudent): Promise<void> {
    const url = `${portalUrl}/students/${encodeURIComponent(studentId)}`;
    const response = await fetch(url, { method: 'PATCH', body: JSON.stringify(changes) });
    if (!response.ok) throw new Error(`PATCH ${url} failed: ${await response.text()}`);
  }

  return {
    setFeed: (studentId, feed) => updateStudent(studentId, { feed }),
    setPerson: (studentId, person) => updateStudent(studentId, { person }),
    setFault: (studentId, fault) => updateStudent(studentId, { fault }),
    async issueFeedLink(studentId) {
      const linkToken = randomUUID();
      await updateStudent(studentId, { linkToken });
      return `${portalUrl}/links/${linkToken}`;
    },
  };
}
