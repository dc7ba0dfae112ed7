import { AskResetScreen } from './screens/AskResetScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { InvitationScreen } from './screens/InvitationScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SignInAgainScreen } from './screens/SignInAgainScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export const signedOutScreens = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignUp', component: SignUpScreen, path: 'sign-up' },
];

export const screens = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', tab: 'cog' },
  {
    name: 'SignInAgain',
    component: SignInAgainScreen,
    path: 'sign-in-again',
    withoutCompany: true,
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'delete-account',
    withoutCompany: true,
  },
  { name: 'AskReset', component: AskResetScreen, path: 'reset', anytime: true },
  // The server's mail links to these.
  { name: 'ConfirmEmail', component: ConfirmEmailScreen, path: 'confirm/:token', anytime: true },
  { name: 'NewPassword', component: NewPasswordScreen, path: 'reset/:token', anytime: true },
  { name: 'Invitation', component: InvitationScreen, path: 'invitation/:token', anytime: true },
];
