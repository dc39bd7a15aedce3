export interface GoogleLogin {
  email: string;
  /** Defaults to true. */
  isEmailVerified?: boolean;
}

/** The Auth emulator accepts JSON claims in place of a signed Google ID token. */
export function buildGoogleIdToken({ email, isEmailVerified = true }: GoogleLogin): string {
  return JSON.stringify({ sub: email.toLowerCase(), email, email_verified: isEmailVerified });
}
