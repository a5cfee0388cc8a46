import Ionicons from "@expo/vector-icons/Ionicons";
import { BottomTabBar, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import TimerBar from "../../components/pomodoro/TimerBar.jsx";
import { useI18n } from "../../hooks/useI18n.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import AgendaScreen from "./agenda/agenda.jsx";
import CockpitScreen from "./cockpit/cockpit.jsx";
import ContactListScreen from "./contacts/contact-list.jsx";
import DocumentListScreen from "./documents/document-list.jsx";
import TaskListScreen from "./tasks/task-list.jsx";

const TAB_BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Cockpit", component: CockpitScreen, icon: "speedometer" },
  { name: "Documents", component: DocumentListScreen, icon: "document-text" },
  { name: "Contacts", component: ContactListScreen, icon: "people" },
  { name: "Agenda", component: AgendaScreen, icon: "calendar" },
  { name: "Tasks", component: TaskListScreen, icon: "checkbox" },
];

function renderTabBar(props) {
  return (
    <>
      <TimerBar />
      <BottomTabBar {...props} />
    </>
  );
}

export default function TabNavigator() {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarLabel: t(`common.tabs.${name}.short`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}.full`),
            tabBarIcon: ({ focused, color }) => (
              <Ionicons
                name={focused ? icon : `${icon}-outline`}
                size={23}
                color={color}
                aria-hidden
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, elevation: 0 },
  label: { fontSize: 11, lineHeight: 16, fontWeight: "700" },
});
