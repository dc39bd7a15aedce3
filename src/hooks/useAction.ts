import { useRef, useState } from 'react';
import { describeFailure, getFailureReason } from '../domain/failure';
import type { FailureReason } from '../types/failures';
import { useServices } from './useServices';

export interface Action<Input> {
  /** Does nothing while a previous run is in progress. */
  run: (input: Input) => void;
  isRunning: boolean;
  hasSucceeded: boolean;
  /** The message and reason of the last run's failure. */
  errorText: string | null;
  errorReason: FailureReason | null;
  clearError: () => void;
}

/** Tracks the progress and the failure of an action that a student starts. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { clock, campus } = useServices();
  const [phase, setPhase] = useState<'idle' | 'running' | 'succeeded'>('idle');
  const [error, setError] = useState<{ text: string; reason: FailureReason } | null>(null);
  // State is not updated between the two events of a double tap, so the guard is a ref.
  const isLocked = useRef(false);

  async function run(input: Input): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setPhase('running');
    setError(null);
    try {
      await perform(input);
      setPhase('succeeded');
    } catch (cause) {
      const text = describeFailure(cause, clock.now(), campus.timezone);
      setError({ text, reason: getFailureReason(cause) });
      setPhase('idle');
    } finally {
      isLocked.current = false;
    }
  }

  return {
    run: (input) => void run(input),
    isRunning: phase === 'running',
    hasSucceeded: phase === 'succeeded',
    errorText: error?.text ?? null,
    errorReason: error?.reason ?? null,
    clearError: () => setError(null),
  };
}
