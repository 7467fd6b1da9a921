import { CASE_RESULTS } from '@marsa/domain/caseResults';
import { useTranslation } from 'react-i18next';
import { getCompany } from '../../../../api/companies';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ErrorNotice from '../../../../components/ErrorNotice';
import Section from '../../../../components/Section';
import ValueRow from '../../../../components/ValueRow';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';
import { useApiClient, useIsOwner } from '../../../../hooks/useSession';
import { useOpenCompany } from '../../../client/companies/useOpenCompany';
import { RESULT_FIELD_KINDS } from './resultFields';

export default function ResultSection({ serviceCase: { type, result } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const client = useApiClient();
  const isOwner = useIsOwner();
  const openCompany = useOpenCompany();
  const opening = useAction(async () =>
    openCompany(await getCompany(client, result.companyId)),
  );
  return (
    <Section title={t('cases.result')}>
      <Card isList>
        {Object.keys(CASE_RESULTS[type].schema.fields).map(name => (
          <ValueRow
            key={name}
            label={t(`cases.resultFields.${name}`)}
            value={
              RESULT_FIELD_KINDS[name] === 'date'
                ? formatDate(result[name])
                : result[name]
            }
          />
        ))}
      </Card>
      <ErrorNotice error={opening.error} />
      {isOwner && result.companyId ? (
        <Button
          label={t('cases.openCompany')}
          isLoading={opening.isRunning}
          onPress={opening.run}
        />
      ) : null}
    </Section>
  );
}
