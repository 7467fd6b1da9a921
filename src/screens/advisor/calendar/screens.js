import PublishSlotsScreen from './PublishSlotsScreen';

export const calendarScreens = { PublishSlots: PublishSlotsScreen };
