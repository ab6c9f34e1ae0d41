import { useEffect } from 'react';

import { View } from 'react-native';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FullPageNotice } from '@/components/ui/FullPageNotice';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastHost, dismissConfirmation } from '@/components/ui/toast';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { crashLog } from '@/lib/services/crashLog/crashLog';

import { RootNavigator } from './RootNavigator';
import { useLaunch } from './useLaunch';

const INTER = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

void SplashScreen.preventAutoHideAsync();

export default function App() {
  const { t } = useTranslation();
  const launched = useLaunch();
  const [hasFonts, fontError] = useFonts(INTER);
  const isReady = launched !== undefined && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return <View className="flex-1 bg-page" />;
  if (typeof launched === 'string') {
    return (
      <FullPageNotice
        message={t(`common.launch.${launched}.title`)}
        detail={t(`common.launch.${launched}.detail`)}
      />
    );
  }
  return (
    <GestureHandlerRootView
      onTouchStart={dismissConfirmation}
      onPointerDown={dismissConfirmation}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeProvider runtime={launched}>
            <StatusBar style="auto" />
            <ErrorBoundary
              onError={(error) => crashLog.reportError(error)}
              fallbackRender={({ resetErrorBoundary }) => (
                <FullPageNotice
                  message={t('common.crash.title')}
                  detail={t('common.crash.detail')}
                  action={{
                    label: t('common.retry'),
                    onPress: resetErrorBoundary,
                  }}
                />
              )}
            >
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
