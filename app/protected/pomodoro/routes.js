import PomodoroScreen from "./pomodoro.jsx";

export const POMODORO_SCREENS = { Pomodoro: PomodoroScreen };
