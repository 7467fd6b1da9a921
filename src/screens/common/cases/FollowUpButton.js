import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { usePerson } from '../../../hooks/usePeople';

function getNewRequestRoute({ type, formData }) {
  if (formData.taxPeriodId) {
    return ['TaxPeriod', { taxPeriodId: formData.taxPeriodId }];
  }
  // A renewal takes its licence from the company, which may be newer than the old request.
  return [
    'ServiceRequest',
    { type, prefill: type === 'licence_renewal' ? undefined : formData },
  ];
}

function EmiratesIdButton({ personId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = usePerson(personId).data;
  if (person?.eidStatus !== 'none' || person.isRemoved) {
    return null;
  }
  return (
    <Button
      label={t('people.startEid')}
      onPress={() =>
        navigation.navigate('ServiceRequest', {
          type: 'emirates_id',
          prefill: { personId },
        })
      }
    />
  );
}

/** The owner's next request after a closed case, if there is one. */
export default function FollowUpButton({ serviceCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, type, personId } = serviceCase;
  if (stage === 'rejected' || stage === 'cancelled') {
    return (
      <Button
        label={t('cases.applyAgain')}
        onPress={() => navigation.navigate(...getNewRequestRoute(serviceCase))}
      />
    );
  }
  return stage === 'completed' && type === 'visa' ? (
    <EmiratesIdButton personId={personId} />
  ) : null;
}
