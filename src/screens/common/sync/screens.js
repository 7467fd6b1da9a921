import PendingChangesScreen from './PendingChangesScreen';

export const syncScreens = { PendingChanges: PendingChangesScreen };
