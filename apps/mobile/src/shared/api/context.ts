import { createContext, use, type Context } from 'react';
import type { Api } from './client';
import type { ReadCache } from './read-cache';

export const ApiContext = createContext<{ api: Api; cache: ReadCache } | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This hook needs the app made by createApp');
  return value;
}

/** Calls as the person who is signed in, in their current organization. */
export function useApi(): Api {
  return useProvided(ApiContext).api;
}

export function useCache(): ReadCache {
  return useProvided(ApiContext).cache;
}
