// jest-expo lacks the Android modules of expo-notifications.
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' };
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const clearLastNotificationResponse = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
