import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useLinkNavigation } from "../../hooks/useLinkNavigation.js";
import { useStore } from "../../hooks/useStore.js";
import { selectAccountStage } from "../../lib/account/selectors.js";
import NavigationRoot from "../NavigationRoot.jsx";
import BackgroundTasks from "./BackgroundTasks.jsx";
import { STACK_SCREENS } from "./routes.js";
import BusinessSetupScreen from "./setup/business-setup.jsx";
import FirstSyncScreen from "./setup/first-sync.jsx";
import TabNavigator from "./TabNavigator.jsx";

const Stack = createNativeStackNavigator();

/** A component of its own, so that its state changes do not render the tabs again. */
function LinkHandler() {
  useLinkNavigation();
  return null;
}

/** The root of the stack. Links wait for it, and so for the first sync and Business Setup. */
function TabsScreen() {
  return (
    <>
      <TabNavigator />
      <LinkHandler />
    </>
  );
}

const SCREENS_BY_STAGE = {
  firstSync: { FirstSync: FirstSyncScreen },
  setup: { BusinessSetup: BusinessSetupScreen },
  ready: { Tabs: TabsScreen, ...STACK_SCREENS },
};

export default function AccountNavigator() {
  const stage = useStore(selectAccountStage);
  return (
    <NavigationRoot>
      {stage === "ready" && <BackgroundTasks />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
