/** Each screen's code is evaluated when it is first opened, which keeps the start short. */
export const PAGES = {
  task: () => require('../screens/TaskScreen').default,
  today: () => require('../screens/TodayScreen').default,
  planner: () => require('../screens/PlannerScreen').default,
  assistant: () => require('../screens/AssistantScreen').default,
  completed: () => require('../screens/CompletedScreen').default,
  settings: () => require('../screens/PreferencesScreen').default,
  sync: () => require('../screens/SyncScreen').default,
};

export const SHEETS = {
  capture: () => require('../screens/CaptureScreen').default,
  cardMenu: () => require('../screens/CardMenuScreen').default,
  moveSelection: () => require('../screens/MoveSelectionScreen').default,
};

/** Worth loading once the board is up. */
export const LIKELY_NEXT = [SHEETS.capture, PAGES.task, PAGES.today];

export const isSheet = (name) => name in SHEETS;
