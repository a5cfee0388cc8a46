import { createNativeStackNavigator } from "@react-navigation/native-stack";

import NavigationRoot from "../NavigationRoot.jsx";
import PasswordResetScreen from "./password-reset.jsx";
import SignInScreen from "./sign-in.jsx";
import SignUpScreen from "./sign-up.jsx";

const Stack = createNativeStackNavigator();

export default function AuthNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
