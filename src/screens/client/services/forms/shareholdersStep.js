import { MAX_SHAREHOLDERS, sumShares } from '@marsa/domain/setupForms';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import { useFormContext } from '../../../../components/form/FormContext';
import SelectField from '../../../../components/form/SelectField';
import SwitchField from '../../../../components/form/SwitchField';
import TextField from '../../../../components/form/TextField';
import IconButton from '../../../../components/IconButton';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { listCountryOptions } from '../../../../utils/countries';
import { getErrorText } from '../../../../utils/errorText';
import { joinDetails } from '../../../../utils/text';

export const EMPTY_SHAREHOLDER = { fullName: '', nationality: '', share: '' };

function ShareholderFields() {
  const { t, i18n } = useTranslation();
  const { values, errors, setValue } = useFormContext();
  const { shareholders } = values;
  const countryOptions = useMemo(
    () => listCountryOptions(i18n.language),
    [i18n.language],
  );
  const removeShareholder = index =>
    setValue(
      'shareholders',
      shareholders.filter((_shareholder, otherIndex) => otherIndex !== index),
    );
  return (
    <>
      {shareholders.map((_shareholder, index) => {
        const title = t('setup.shareholders.heading', { number: index + 1 });
        const path = `shareholders[${index}]`;
        return (
          <Card key={index} style={styles.card}>
            <View style={layout.spreadRow}>
              <AppText weight="bold">{title}</AppText>
              {shareholders.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  color={colors.textSecondary}
                  label={`${t('common.remove')}: ${title}`}
                  onPress={() => removeShareholder(index)}
                  style={styles.removeButton}
                />
              )}
            </View>
            <TextField
              name={`${path}.fullName`}
              kind="name"
              label={t('setup.shareholders.fullName')}
            />
            <View style={layout.fieldRow}>
              <SelectField
                name={`${path}.nationality`}
                label={t('setup.shareholders.nationality')}
                options={countryOptions}
                style={layout.fill}
              />
              <TextField
                name={`${path}.share`}
                kind="decimal"
                label={t('setup.shareholders.share')}
                suffix="%"
                isInvalid={errors.shareholders === 'shares_must_total_100'}
                style={styles.share}
              />
            </View>
            <SwitchField
              name={`${path}.isResident`}
              label={t('setup.shareholders.isResident')}
            />
          </Card>
        );
      })}
      {shareholders.length < MAX_SHAREHOLDERS && (
        <Button
          variant="link"
          icon="plus"
          label={t('setup.shareholders.add')}
          onPress={() =>
            setValue('shareholders', [...shareholders, EMPTY_SHAREHOLDER])
          }
          style={styles.addButton}
        />
      )}
    </>
  );
}

function ShareholderSummary({ values }) {
  const { t, i18n } = useTranslation();
  const countryOptions = useMemo(
    () => listCountryOptions(i18n.language),
    [i18n.language],
  );
  return values.shareholders.map(
    ({ fullName, nationality, share, isResident }, index) => (
      <AppText key={index}>
        {joinDetails(t, [
          fullName,
          countryOptions.find(option => option.value === nationality)?.label,
          isResident && t('setup.shareholders.isResident'),
          `${share}%`,
        ])}
      </AppText>
    ),
  );
}

export const shareholdersStep = {
  textKey: 'setup.shareholders',
  fieldNames: ['shareholders'],
  Fields: ShareholderFields,
  Summary: ShareholderSummary,
  getErrorText(t, { errors, values }) {
    if (errors.shareholders === 'shares_must_total_100') {
      return t('setup.shareholders.wrongTotal', {
        total: sumShares(values.shareholders),
      });
    }
    return errors.shareholders && getErrorText(t, errors.shareholders);
  },
};

const styles = StyleSheet.create({
  card: { gap: 8, borderWidth: 1, borderColor: colors.track },
  removeButton: { margin: -12 },
  share: { width: 108 },
  addButton: { alignSelf: 'flex-start' },
});
