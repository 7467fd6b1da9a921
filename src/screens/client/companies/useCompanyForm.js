import { useEffect, useEffectEvent } from 'react';
import { useForm } from '../../../components/form/useForm';
import { useCompany, useUpdateCompany } from '../../../hooks/useCompanies';

/**
 * A form for the fields of the active company that `schema` names. An advisor can complete a
 * registration or a renewal while it is open, so it sends only the fields that the user changed,
 * and follows the company until the first change.
 */
export function useCompanyForm(schema, onSuccess) {
  const company = useCompany();
  const updateCompany = useUpdateCompany();
  const isChanged = ([name]) => form.values[name] !== form.savedValues[name];
  const form = useForm({
    schema,
    initialValues: company,
    onSubmit: values =>
      updateCompany.mutateAsync(
        Object.fromEntries(Object.entries(values).filter(isChanged)),
      ),
    onSuccess,
  });

  const handleCompanyChange = useEffectEvent(() => {
    if (!form.isDirty) {
      form.resetValues(company);
    }
  });
  useEffect(() => {
    handleCompanyChange();
  }, [company]);

  return form;
}
