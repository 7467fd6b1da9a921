import CaseDetailScreen from './CaseDetailScreen';
import CaseResultScreen from './results/CaseResultScreen';

export const caseScreens = {
  CaseDetail: CaseDetailScreen,
  CaseResult: CaseResultScreen,
};
