import { create } from 'zustand';
import { Failure } from '../../src/domain/failure';
import { buildGoogleIdToken } from '../googleIdToken';

interface LoginPrompt {
  accept: (email: string) => void;
  reject: (reason: 'sign_in_cancelled' | 'sign_in_refused') => void;
}

export const useLoginPrompt = create<{ prompt: LoginPrompt | null }>(() => ({ prompt: null }));

/** Stands in for Google's sign-in page: opens the chooser, and settles with the choice. */
export async function requestTestIdToken(): Promise<string> {
  if (!navigator.onLine) throw new Failure('unreachable');
  const email = await new Promise<string>((resolve, reject) => {
    useLoginPrompt.setState({
      prompt: { accept: resolve, reject: (reason) => reject(new Failure(reason)) },
    });
  }).finally(() => useLoginPrompt.setState({ prompt: null }));
  return buildGoogleIdToken({ email });
}
