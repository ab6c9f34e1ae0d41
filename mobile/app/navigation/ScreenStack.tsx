import type { ComponentProps, ComponentType } from 'react';

import { useColorScheme } from 'react-native';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes, Screens } from '@/app/routes';
import { usePalette } from '@/hooks/usePalette';

import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

type ContainerProps = ComponentProps<typeof NavigationContainer<Routes>>;
type NavigatorProps = ComponentProps<typeof Stack.Navigator>;

interface ScreenStackProps extends Pick<
  ContainerProps,
  'ref' | 'linking' | 'documentTitle' | 'initialState' | 'onStateChange'
> {
  /** Only these exist, and the first is where the stack opens. */
  screens: Screens;
  animation: 'slide_from_right' | 'fade';
  layout?: NavigatorProps['layout'];
  router?: NavigatorProps['UNSTABLE_router'];
}

export function ScreenStack({
  screens,
  animation,
  layout,
  router,
  ...container
}: ScreenStackProps) {
  const palette = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      {...container}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
    >
      <Stack.Navigator
        layout={layout}
        UNSTABLE_router={router}
        screenLayout={stackOptions.screenLayout}
        screenOptions={{
          presentation: stackOptions.presentation,
          headerShown: false,
          animation,
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={name === 'JobList' ? { animation: 'fade' } : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
