import ReviewStep from '../../../components/form/ReviewStep';
import { SERVICE_FORMS } from './forms';

/** The answers of a case's request. A tax return has no step form, and so no summary. */
export default function RequestSummary({ serviceCase }) {
  const form = SERVICE_FORMS[serviceCase.type];
  return form ? (
    <ReviewStep steps={form.steps} values={serviceCase.formData} />
  ) : null;
}
