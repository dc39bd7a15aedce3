import { createSelectorCreator, lruMemoize } from 'reselect';
import type { AccountData } from '../types/account';
import type { AppState } from './appStore';

// Only the latest result is needed, so the cache holds one entry.
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AppState>();

export function selectField<Field extends keyof AccountData>(field: Field) {
  return (state: AppState): AccountData[Field] => state.account[field];
}
