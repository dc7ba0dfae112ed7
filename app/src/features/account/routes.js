export const screens = [];
export const signedOutScreens = [];
