import { ProfileSetupScreen } from '../screens/ProfileSetupScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { useUser } from '../stores/sessionStore.js';
import { SignedInApp } from './SignedInApp.js';

/** Signing in and the profile come before any navigation, so the opened link is still there after. */
export function Entrance() {
  const user = useUser();
  if (!user) return <SignInScreen />;
  if (!user.displayName) return <ProfileSetupScreen />;
  return <SignedInApp key={user.id} />;
}
