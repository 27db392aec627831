import { createContext, Fragment, use, useId, useLayoutEffect, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface InHeaderProps {
  children: ReactNode;
  /** Higher is further right. */
  order?: number;
}

type HeaderStore = StoreApi<Record<string, InHeaderProps>>;

export function createHeaderStore(): HeaderStore {
  return createStore(() => ({}));
}

export const HeaderContext = createContext(createHeaderStore());

/** Draws its children among the header's actions, from anywhere inside a screen. */
export function InHeader({ children, order }: InHeaderProps): ReactNode {
  const store = use(HeaderContext);
  const id = useId();
  useLayoutEffect(() => {
    store.setState({ [id]: { children, order } });
    return () => store.setState({ [id]: { children: null } });
  }, [store, id, children, order]);
  return null;
}

export function HeaderOutlet(): ReactNode {
  return Object.entries(useStore(use(HeaderContext)))
    .sort(([, a], [, b]) => (a.order ?? 0) - (b.order ?? 0))
    .map(([id, { children }]) => <Fragment key={id}>{children}</Fragment>);
}
