import CaseDetailScreen from './CaseDetailScreen';

export const caseScreens = { CaseDetail: CaseDetailScreen };
