import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Appearance as SystemAppearance, Platform, useColorScheme } from 'react-native';
import { z } from 'zod';
import { useDevice } from '../device';
import { trySetValue } from '../device/store-helpers';
import { ThemeContext, themes } from './theme';

const STORE_KEY = 'appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type Appearance = z.infer<typeof appearanceSchema>;

type AppearanceChoice = readonly [Appearance, (appearance: Appearance) => void];
const AppearanceContext = createContext<AppearanceChoice>(['system', () => {}]);

export function useAppearance(): AppearanceChoice {
  return use(AppearanceContext);
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useDevice();
  const [appearance, setAppearance] = useState(() => appearanceSchema.parse(store.get(STORE_KEY)));
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    // The keyboard and the system's pickers follow this. A browser has no such switch.
    if (Platform.OS === 'web') return;
    SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const choice = useMemo<AppearanceChoice>(
    () => [
      appearance,
      (next) => {
        setAppearance(next);
        trySetValue(store, STORE_KEY, next);
      },
    ],
    [appearance, store],
  );

  return (
    <AppearanceContext value={choice}>
      <ThemeContext value={themes[appearance === 'system' ? systemScheme : appearance]}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}
