import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import ErrorBoundary from "../components/failure/ErrorBoundary.jsx";
import FeedbackProvider from "../providers/FeedbackProvider.jsx";
import LinkProvider from "../providers/LinkProvider.jsx";
import PreferencesProvider from "../providers/PreferencesProvider.jsx";
import ServicesProvider from "../providers/ServicesProvider.jsx";
import SessionProvider, { useUser } from "../providers/SessionProvider.jsx";
import ThemeProvider from "../providers/ThemeProvider.jsx";
import AuthNavigator from "./auth/AuthNavigator.jsx";
import CrashScreen from "./crash.jsx";
import AccountRoot from "./protected/AccountRoot.jsx";

function SessionRoot() {
  const user = useUser();
  return user ? <AccountRoot key={user.uid} uid={user.uid} /> : <AuthNavigator />;
}

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <PreferencesProvider>
              <ThemeProvider>
                <FeedbackProvider>
                  <ErrorBoundary renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
                    <LinkProvider>
                      <SessionProvider>
                        <SessionRoot />
                      </SessionProvider>
                    </LinkProvider>
                  </ErrorBoundary>
                </FeedbackProvider>
              </ThemeProvider>
            </PreferencesProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
