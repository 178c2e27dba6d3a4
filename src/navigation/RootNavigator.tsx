import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { APP_NAME } from '../constants/tokens';
import { usePalette } from '../hooks/look/usePalette';
import { Welcome } from '../screens/welcome/Welcome';
import { ADDRESSES, ONBOARDING_ADDRESSES } from './addresses';
import { laterScreen } from './laterScreen';
import { navigationRef } from './navigationRef';
import { PAGES } from './pages';
import { Tabs } from './Tabs';
import type { RootRoutes } from './types';

const Root = createNativeStackNavigator<RootRoutes>();
const PAGE_NAMES = Object.keys(PAGES) as (keyof typeof PAGES)[];
/** Like a modal, but it stays in the stack, since an iOS modal would cover the toast. */
const RISING = { animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false } as const;

export function RootNavigator({ stage }: { stage: 'welcome' | 'onboarding' | 'tabs' }): ReactElement {
  const { scheme, page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: page } }),
    [scheme, page],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={stage === 'onboarding' ? ONBOARDING_ADDRESSES : ADDRESSES}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name.replace(/Tab$/, '')} · ${APP_NAME}`,
      }}
      onReady={hideSplash}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {stage !== 'welcome' ? (
          <>
            {stage === 'onboarding' ? (
              <Root.Screen
                name="Onboarding"
                component={laterScreen('Onboarding')}
                options={{ title: 'Getting started' }}
              />
            ) : (
              <Root.Screen name="Tabs" component={Tabs} />
            )}
            {PAGE_NAMES.map((name) => (
              <Root.Screen
                key={name}
                name={name}
                component={laterScreen(name) as ComponentType}
                options={{ title: PAGES[name].title, ...(PAGES[name].rises && RISING) }}
              />
            ))}
          </>
        ) : (
          <Root.Screen name="Welcome" component={Welcome} />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
