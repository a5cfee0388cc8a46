import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useStore } from "../../hooks/useStore.js";
import { selectAccountStage } from "../../lib/account/selectors.js";
import NavigationRoot from "../NavigationRoot.jsx";
import BackgroundTasks from "./BackgroundTasks.jsx";
import { STACK_SCREENS } from "./routes.js";
import BusinessSetupScreen from "./setup/business-setup.jsx";
import FirstSyncScreen from "./setup/first-sync.jsx";
import TabNavigator from "./TabNavigator.jsx";

const Stack = createNativeStackNavigator();

const SCREENS_BY_STAGE = {
  firstSync: { FirstSync: FirstSyncScreen },
  setup: { BusinessSetup: BusinessSetupScreen },
  ready: { Tabs: TabNavigator, ...STACK_SCREENS },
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
