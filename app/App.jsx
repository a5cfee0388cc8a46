import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import FeedbackProvider from "../providers/FeedbackProvider.jsx";
import LinkProvider from "../providers/LinkProvider.jsx";
import PreferencesProvider from "../providers/PreferencesProvider.jsx";
import ServicesProvider from "../providers/ServicesProvider.jsx";
import SessionProvider, { useUser } from "../providers/SessionProvider.jsx";
import ThemeProvider from "../providers/ThemeProvider.jsx";
import AuthNavigator from "./auth/AuthNavigator.jsx";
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
                  <LinkProvider>
                    <SessionProvider>
                      <SessionRoot />
                    </SessionProvider>
                  </LinkProvider>
                </FeedbackProvider>
              </ThemeProvider>
            </PreferencesProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
