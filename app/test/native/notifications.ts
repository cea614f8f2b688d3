export const notificationModules = {};
