export const ActivityAction = {
  REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
};

export const startedActivities = [];

export async function startActivityAsync(action, params) {
  if (typeof action !== 'string') throw new TypeError('The action must be a non-empty string');
  startedActivities.push([action, params]);
  return { resultCode: 0 };
}
