import { NavigationContainer } from '@react-navigation/native';
import { ToastProvider } from '../components/feedback/ToastProvider';
import { Appearance } from '../components/layout/Appearance';
import { usePreferences } from '../hooks/usePreferences';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { THEMES } from '../themes/themes';
import { Screens } from './Screens';

/** Enrollment lies over the tabs, so a broken camera never locks anyone out. */
const FIRST_RUN = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Privacy' }] };

export function Navigation() {
  const session = useSession();
  const { theme, rightToLeft } = usePreferences();
  const profile = session.status === 'signed_in' ? session.profile : null;
  const { account, drawn } = useRuntime().services;
  const isFirstRun =
    profile?.faceEnrolled === false && !account.get()?.introduction.hasBegun();
  const appearance = {
    theme: THEMES[theme],
    direction: rightToLeft ? 'rtl' : 'ltr',
  } as const;
  return (
    <Appearance {...appearance}>
      <ToastProvider>
        <NavigationContainer
          // No screen outlives the person whom it was opened for.
          key={profile?.id ?? session.status}
          {...appearance}
          initialState={isFirstRun ? FIRST_RUN : undefined}
          onReady={() => drawn.set(true)}
          documentTitle={{ enabled: false }}
        >
          <Screens status={session.status} />
        </NavigationContainer>
      </ToastProvider>
    </Appearance>
  );
}
