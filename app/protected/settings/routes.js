import BusinessDetailsScreen from "./business-details.jsx";
import DataExportScreen from "./data-export.jsx";
import PrivacyScreen from "./privacy.jsx";
import SettingsScreen from "./settings.jsx";

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  BusinessDetails: BusinessDetailsScreen,
  DataExport: DataExportScreen,
  Privacy: PrivacyScreen,
};
