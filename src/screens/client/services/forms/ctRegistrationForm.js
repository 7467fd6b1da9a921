import {
  ctRegistrationSchema,
  MAX_MAJOR_OWNERS,
} from '@marsa/domain/serviceForms';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../components/Button';
import DateField from '../../../../components/form/DateField';
import { useFormContext } from '../../../../components/form/FormContext';
import TextField from '../../../../components/form/TextField';
import IconButton from '../../../../components/IconButton';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { getCurrentDate } from '../../../../utils/currentDate';
import { signatoryStep } from './signatoryStep';

function BusinessFields() {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        name="incorporationDate"
        label={t('registrationForm.incorporationDate')}
        hint={t('registrationForm.incorporationHint')}
        maxDate={getCurrentDate()}
      />
      <TextField
        name="businessDescription"
        kind="multiline"
        label={t('registrationForm.businessDescription')}
      />
    </>
  );
}

function OwnerFields() {
  const { t } = useTranslation();
  const { values, setValue } = useFormContext();
  const { majorOwners } = values;
  const removeOwner = index =>
    setValue(
      'majorOwners',
      majorOwners.filter((_name, otherIndex) => otherIndex !== index),
    );
  return (
    <>
      {majorOwners.map((_name, index) => {
        const label = t('registrationForm.ownerName', { number: index + 1 });
        return (
          <View key={index} style={layout.row}>
            <TextField
              name={`majorOwners[${index}]`}
              kind="name"
              label={label}
              style={layout.fill}
            />
            <IconButton
              icon="trash-can-outline"
              color={colors.textSecondary}
              label={`${t('common.remove')}: ${label}`}
              onPress={() => removeOwner(index)}
            />
          </View>
        );
      })}
      {majorOwners.length < MAX_MAJOR_OWNERS && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('registrationForm.addOwner')}
          onPress={() => setValue('majorOwners', [...majorOwners, ''])}
        />
      )}
    </>
  );
}

export const ctRegistrationForm = {
  schema: ctRegistrationSchema,
  steps: [
    {
      textKey: 'registrationForm.business',
      fieldNames: ['incorporationDate', 'businessDescription'],
      Fields: BusinessFields,
      summarize: (t, values, { formatDate }) => [
        `${t('registrationForm.incorporationDate')}: ${formatDate(values.incorporationDate)}`,
        values.businessDescription,
      ],
    },
    {
      textKey: 'registrationForm.owners',
      fieldNames: ['majorOwners'],
      Fields: OwnerFields,
      summarize: (t, { majorOwners }) =>
        majorOwners.length > 0
          ? majorOwners
          : [t('registrationForm.noMajorOwner')],
    },
    signatoryStep,
  ],
  getInitialValues: ({ company, user }) => ({
    incorporationDate: company.licenceIssueDate,
    majorOwners: [user.name],
    signatoryName: user.name,
  }),
};
