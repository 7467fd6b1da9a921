import SignInScreen from '../screens/signedOut/SignInScreen';
import VerifyCodeScreen from '../screens/signedOut/VerifyCodeScreen';
import AppStack from './AppStack';

const SCREENS = { SignIn: SignInScreen, VerifyCode: VerifyCodeScreen };

export default function SignedOutStack() {
  return <AppStack screens={SCREENS} />;
}
