/** Only Android makes exact timing a permission of its own. */
export const openExactAlarmSettings = null;
