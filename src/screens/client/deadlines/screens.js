import DeadlinesScreen from './DeadlinesScreen';

export const deadlineScreens = { Deadlines: DeadlinesScreen };
