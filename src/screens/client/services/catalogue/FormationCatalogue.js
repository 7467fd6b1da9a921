import { CLOSED_STAGES } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import QueryView from '../../../../components/QueryView';
import ScrollContent from '../../../../components/ScrollContent';
import Section from '../../../../components/Section';
import Skeleton from '../../../../components/Skeleton';
import { useCases } from '../../../../hooks/useCases';
import { colors } from '../../../../styles/colors';
import CaseCard from '../../../common/cases/CaseCard';
import { SERVICE_ICONS } from '../serviceIcons';
import SetupTiles from './SetupTiles';

const TYPES_AFTER_LICENCE = [
  'visa',
  'emirates_id',
  'ct_registration',
  'vat_registration',
];

/** A company in formation has only setup cases, and can request nothing else. */
export default function FormationCatalogue() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <Section title={t('services.groups.company')}>
        <QueryView
          query={useCases()}
          isCompact
          skeleton={<Skeleton rowCount={1} />}
        >
          {([latestCase]) =>
            latestCase && !CLOSED_STAGES.includes(latestCase.stage) ? (
              <CaseCard serviceCase={latestCase} />
            ) : (
              <>
                <Notice message={t('services.applyAgain')} />
                <SetupTiles previousCase={latestCase} />
              </>
            )
          }
        </QueryView>
      </Section>
      <Section title={t('services.groups.afterLicence')}>
        <Card isList>
          {TYPES_AFTER_LICENCE.map(type => (
            <ListRow
              key={type}
              icon={SERVICE_ICONS[type].icon}
              tone="neutral"
              title={t(`services.types.${type}.title`)}
              subtitle={t(`services.types.${type}.summary`)}
              trailing={
                <Icon
                  name="lock-outline"
                  size={20}
                  color={colors.textSecondary}
                />
              }
            />
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
}
