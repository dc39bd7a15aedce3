import { PORTAL_SECRET } from './portalProtocol';

const SECRET_HEADER = { name: 'Authorization', secretName: 'PORTAL_TOKEN' };

interface PortalMode {
  feed?: 'urlTemplate' | 'protectedUrlTemplate' | 'feedLink';
  identity?: 'emailTemplate' | 'openEducationApi' | 'unfilteredOpenEducationApi';
  /** The domain of the email template. It must be one of the campus's `emailDomains`. */
  emailDomain?: string;
}

/** Returns the contents of a portal.json for the stand-in portal at `portalUrl`. */
export function buildPortalSettings(
  portalUrl: string,
  mode: PortalMode = {},
): { feed: object; identity: object } {
  const { feed = 'urlTemplate', identity = 'emailTemplate' } = mode;
  const { emailDomain = 'student.example.edu' } = mode;
  const feeds = {
    urlTemplate: { type: 'urlTemplate', url: `${portalUrl}/feeds/{studentId}` },
    protectedUrlTemplate: {
      type: 'urlTemplate',
      url: `${portalUrl}/protected-feeds/{studentId}`,
      secretHeader: SECRET_HEADER,
    },
    feedLink: { type: 'feedLink', hosts: [portalUrl] },
  };
  const personsApi = { type: 'openEducationApi', secretHeader: SECRET_HEADER };
  const identities = {
    emailTemplate: { type: 'emailTemplate', email: `{studentId}@${emailDomain}` },
    openEducationApi: { ...personsApi, baseUrl: `${portalUrl}/api` },
    unfilteredOpenEducationApi: { ...personsApi, baseUrl: `${portalUrl}/unfiltered-api` },
  };
  return { feed: feeds[feed], identity: identities[identity] };
}

/** The `getSecret` argument of `createPortal` for the stand-in portal. */
export function getPortalSecret(): string {
  return PORTAL_SECRET;
}
