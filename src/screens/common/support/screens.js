import ThreadScreen from './ThreadScreen';

export const supportScreens = { Thread: ThreadScreen };
