import MissionFormScreen from "./mission-form.jsx";
import MissionListScreen from "./mission-list.jsx";
import MissionScreen from "./mission.jsx";

export const MISSION_SCREENS = {
  Missions: MissionListScreen,
  Mission: MissionScreen,
  MissionForm: MissionFormScreen,
};
