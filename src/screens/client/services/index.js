export { SERVICE_FORMS } from './forms';
export { default as RequestSummary } from './RequestSummary';
export { SERVICE_ICONS } from './serviceIcons';
