import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import BottomSheet from '../../../components/sheets/BottomSheet';
import { useAction } from '../../../hooks/useAction';
import { useAdvisors, useHandOverCompany } from '../../../hooks/useAdvisor';
import { colors } from '../../../styles/colors';
import { showToast } from '../../../utils/toast';

export default function HandOverSheet({ company, onDone, onClose }) {
  const { t } = useTranslation();
  const advisors = useAdvisors();
  const handOverCompany = useHandOverCompany();
  const [successor, setSuccessor] = useState();
  const handOver = useAction(async () => {
    await handOverCompany.mutateAsync({
      companyId: company.id,
      advisorId: successor.id,
    });
    onClose();
    showToast(t('advisor.handedOver', { name: successor.name }));
    onDone();
  });

  function renderColleagues(items) {
    const colleagues = items.filter(
      advisor => advisor.id !== company.advisorId,
    );
    if (colleagues.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="account-off-outline"
          tone="neutral"
          title={t('advisor.noColleagues')}
        />
      );
    }
    return colleagues.map(advisor => {
      const isSelected = advisor.id === successor?.id;
      return (
        <ListRow
          key={advisor.id}
          role="radio"
          aria-checked={isSelected}
          leading={<Avatar name={advisor.name} />}
          title={advisor.name}
          subtitle={t('advisor.openCaseCount', {
            count: advisor.openCaseCount,
          })}
          trailing={
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? colors.primaryText : colors.textSecondary}
            />
          }
          onPress={() => setSuccessor(advisor)}
        />
      );
    });
  }

  const footer = (
    <>
      <ErrorNotice error={handOver.error} />
      <Button
        label={t('advisor.confirmHandOver')}
        isDisabled={!successor}
        isLoading={handOver.isRunning}
        onPress={handOver.run}
      />
    </>
  );
  return (
    <BottomSheet
      isOpen
      title={t('advisor.handOver')}
      footer={footer}
      onClose={onClose}
    >
      <AppText secondary>
        {t('advisor.handOverMessage', { name: company.legalName })}
      </AppText>
      <ScrollView>
        <QueryView isCompact query={advisors}>
          {renderColleagues}
        </QueryView>
      </ScrollView>
    </BottomSheet>
  );
}
