import { createContext, use, type Context } from 'react';
import type { Api } from './client';
import type { ReadCache } from './read-cache';

export const ApiContext = createContext<{ api: Api; cache: ReadCache } | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('Context value is null: call this hook inside DataProvider');
  return value;
}

/** The API client for the signed-in user and the current organization. */
export function useApi(): Api {
  return useRequiredContext(ApiContext).api;
}

export function useCache(): ReadCache {
  return useRequiredContext(ApiContext).cache;
}
