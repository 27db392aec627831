import { findFocusedRoute, useNavigationState } from '@react-navigation/native';

/** Returns the `email` parameter of the link that opened the app, or an empty string. An invite's link has one. */
export function useLinkedEmail(): string {
  const params = useNavigationState((state) => findFocusedRoute(state)?.params);
  return params && 'email' in params ? String(params.email) : '';
}
