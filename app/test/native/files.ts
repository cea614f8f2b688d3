export const fileModules = {};
