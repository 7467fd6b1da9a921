import { MAX_ACTIVITIES } from '@marsa/domain/setupForms';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import { useFormContext } from '../../../../components/form/FormContext';
import IconButton from '../../../../components/IconButton';
import ListRow from '../../../../components/ListRow';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useSheet } from '../../../../hooks/useSheet';
import { colors } from '../../../../styles/colors';
import { getErrorText } from '../../../../utils/errorText';

/** An activity is stored as its id in the `activities` strings, or as the user's own text. */
const listActivityOptions = t =>
  Object.entries(t('activities', { returnObjects: true })).map(
    ([value, label]) => ({ value, label }),
  );

const getActivityLabel = (t, activity) =>
  listActivityOptions(t).find(option => option.value === activity)?.label ??
  activity;

function ActivityFields() {
  const { t } = useTranslation();
  const { values, setValue } = useFormContext();
  const { activities } = values;
  const sheet = useSheet();
  const removeActivity = activity =>
    setValue(
      'activities',
      activities.filter(other => other !== activity),
    );

  function addActivity(activity) {
    setValue('activities', [...new Set([...activities, activity])]);
    sheet.close();
  }

  return (
    <>
      {activities.map(activity => {
        const label = getActivityLabel(t, activity);
        const removeButton = (
          <IconButton
            icon="close"
            color={colors.textSecondary}
            label={`${t('common.remove')}: ${label}`}
            onPress={() => removeActivity(activity)}
          />
        );
        return (
          <ListRow
            key={activity}
            icon="tag-outline"
            title={label}
            trailing={removeButton}
          />
        );
      })}
      {activities.length < MAX_ACTIVITIES && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('setup.activities.add')}
          onPress={sheet.open}
        />
      )}
      <SelectSheet
        isOpen={sheet.isOpen}
        title={t('setup.activities.add')}
        options={listActivityOptions(t).sort((left, right) =>
          left.label.localeCompare(right.label),
        )}
        selectedValues={activities}
        createCustomOption={text => ({
          value: text,
          label: t('setup.activities.useText', { text }),
          icon: 'pencil-outline',
        })}
        onSelect={addActivity}
        onClose={sheet.close}
      />
    </>
  );
}

export const activitiesStep = {
  textKey: 'setup.activities',
  fieldNames: ['activities'],
  Fields: ActivityFields,
  summarize: (t, values) =>
    values.activities.map(activity => getActivityLabel(t, activity)),
  getErrorText: (t, { errors }) =>
    errors.activities && getErrorText(t, errors.activities),
};
