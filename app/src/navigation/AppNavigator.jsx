import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ToastHost } from '../components/ToastHost';
import { IncomingSheet } from '../features/incoming';
import { placeOf } from '../store/slices/session';
import { useTheme } from '../theme';
import { AuthorityBanner } from './AuthorityBanner';
import { BelowBanner } from './BelowBanner';
import { anytimeScreens, companyScreens, signedOutScreens, userScreens } from './screens';
import { Tabs } from './Tabs';
import { useAddresses } from './useAddresses';

const Stack = createNativeStackNavigator();

function screensFor(signedIn, hasCompany) {
  if (!signedIn) return signedOutScreens;
  if (!hasCompany) return userScreens;
  return [{ name: 'Tabs', component: Tabs }, ...companyScreens, ...userScreens];
}

/** Switches its screens on sign-in and on the choice of a company. */
export function AppNavigator() {
  const colors = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  const phase = useSelector(state => state.session.phase);
  const authority = useSelector(state => state.session.server?.authority);
  const place = useSelector(state => placeOf(state.session));
  const addresses = useAddresses(navigation);
  if (phase === 'starting') return null;

  const signedIn = phase === 'signedIn';
  const banner = Boolean(authority) && authority !== 'production';
  const base = colors.dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.page } };
  return (
    <>
      <StatusBar style={!banner && (colors.dark || !signedIn) ? 'light' : 'dark'} />
      {banner && (
        <AuthorityBanner authority={authority} onPress={() => navigation.navigate('Sandbox')} />
      )}
      <BelowBanner banner={banner}>
        <NavigationContainer
          ref={navigation}
          {...addresses}
          theme={theme}
          documentTitle={{ formatter: () => t('common.appName') }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {[...screensFor(signedIn, place), ...anytimeScreens].map(
              ({ name, component, options, anytime }) => (
                // A change of user or company closes the screens that belonged to the last one.
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component}
                  options={options}
                  navigationKey={anytime ? name : `${phase}:${place}`}
                />
              ),
            )}
          </Stack.Navigator>
        </NavigationContainer>
        <IncomingSheet />
        <ToastHost />
      </BelowBanner>
    </>
  );
}
