import ReviewStep from '../../../components/form/ReviewStep';
import FilingSnapshot from '../tax/FilingSnapshot';
import { SERVICE_FORMS } from './forms';

/** The answers of a case's request. A tax return has no step form, and shows its confirmed figures. */
export default function RequestSummary({ serviceCase }) {
  const form = SERVICE_FORMS[serviceCase.type];
  return form ? (
    <ReviewStep steps={form.steps} values={serviceCase.formData} />
  ) : (
    <FilingSnapshot serviceCase={serviceCase} />
  );
}
