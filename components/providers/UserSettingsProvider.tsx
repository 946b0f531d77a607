import { useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { CurrentUserContext, useAppSelector } from '@/lib/hooks/use-app';
import { ColorSchemeContext } from '@/theme';

/** Provides the colour scheme and the signed-in user. */
export function UserSettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppSelector((state) => state.preferences.theme);
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  // Screens and sheets render once more while they animate out after sign-out.
  const user = useAppSelector((state) => state.session.user);
  const [latestUser, setLatestUser] = useState(user);
  if (user && user !== latestUser) setLatestUser(user);

  return (
    <ColorSchemeContext value={theme === 'system' ? phoneScheme : theme}>
      <CurrentUserContext value={user ?? latestUser}>{children}</CurrentUserContext>
    </ColorSchemeContext>
  );
}
