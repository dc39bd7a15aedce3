/** The `Authorization` value that the stand-in's persons endpoints and protected feeds require. */
export const PORTAL_SECRET = 'Bearer stand-in-portal';

export type PortalFault =
  | { type: 'loginPage' }
  | { type: 'emptyBody' }
  /** A complete HTTP response that contains half of the body. */
  | { type: 'cutOff' }
  /** Half of the body, then a closed socket. */
  | { type: 'disconnect' }
  | { type: 'status'; status: number }
  /** No response at all. */
  | { type: 'hang' }
  /** Headers, then one byte a second without end. */
  | { type: 'slowBody' }
  | { type: 'redirectLoop' }
  /** `url` must be on 127.0.0.1. */
  | { type: 'redirect'; url: string }
  | { type: 'oversize' }
  /** A small gzip body that exceeds the size limit when decompressed. */
  | { type: 'oversizeCompressed' };

/** The Open Education API fields of a student. */
export interface PortalPerson {
  mail: string;
  secondaryMail?: string;
  activeEnrollment: boolean;
}

/** What the stand-in holds for one student ID. Null removes a value. */
export interface PortalStudent {
  feed?: string | null;
  person?: PortalPerson | null;
  /** Applies to every request for this student: feed, feed link and persons. */
  fault?: PortalFault | null;
  /** The secret in the student's feed link. Replacing it revokes the previous link. */
  linkToken?: string | null;
}
