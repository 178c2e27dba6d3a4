import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useMemo } from 'react';
import { APP_NAME } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { Welcome } from '../screens/welcome/Welcome';
import { ADDRESSES, ONBOARDING_ADDRESSES } from './addresses';
import { laterScreen } from './laterScreen';
import { navigationRef } from './navigationRef';
import { Tabs } from './Tabs';
import type { RootRoutes } from './types';

const Root = createNativeStackNavigator<RootRoutes>();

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
            <Root.Screen
              name="TransactionDetail"
              component={laterScreen('TransactionDetail')}
              options={{ title: 'Transaction' }}
            />
            {/* They rise like modals but stay in the stack, since an iOS modal would cover the toast. */}
            <Root.Group
              screenOptions={{ animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false }}
            >
              <Root.Screen name="Formula" component={laterScreen('Formula')} />
              <Root.Screen name="BillEditor" component={laterScreen('BillEditor')} options={{ title: 'Bill' }} />
              <Root.Screen
                name="LinkAccount"
                component={laterScreen('LinkAccount')}
                options={{ title: 'Link account' }}
              />
              <Root.Screen
                name="PracticeBank"
                component={laterScreen('PracticeBank')}
                options={{ title: 'Practice bank' }}
              />
              <Root.Screen name="NewThread" component={laterScreen('NewThread')} options={{ title: 'New message' }} />
            </Root.Group>
          </>
        ) : (
          <Root.Screen name="Welcome" component={Welcome} />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
