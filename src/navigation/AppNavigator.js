import { useUser } from '../hooks/useSession';
import UserScope from '../session/UserScope';
import SignedInStack from './SignedInStack';
import SignedOutStack from './SignedOutStack';

export default function AppNavigator() {
  const user = useUser();
  return user ? (
    <UserScope key={user.id} userId={user.id}>
      <SignedInStack />
    </UserScope>
  ) : (
    <SignedOutStack />
  );
}
