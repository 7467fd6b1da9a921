import { findRestrictedWord } from '@marsa/domain/setupForms';
import { useTranslation } from 'react-i18next';
import { useFormContext } from '../../../../components/form/FormContext';
import TextField from '../../../../components/form/TextField';
import Notice from '../../../../components/Notice';
import { getErrorText } from '../../../../utils/errorText';

function TradeNameFields() {
  const { t } = useTranslation();
  const { tradeNames } = useFormContext().values;
  const restrictedWord = tradeNames.map(findRestrictedWord).find(Boolean);
  return (
    <>
      {tradeNames.map((_name, index) => (
        <TextField
          key={index}
          name={`tradeNames[${index}]`}
          kind="name"
          label={t(`setup.tradeNames.choice${index + 1}`)}
        />
      ))}
      {restrictedWord && (
        <Notice
          tone="primary"
          message={t('setup.tradeNames.restrictedWord', {
            word: restrictedWord,
          })}
        />
      )}
    </>
  );
}

export const tradeNamesStep = {
  textKey: 'setup.tradeNames',
  fieldNames: ['tradeNames'],
  Fields: TradeNameFields,
  summarize: (_t, values) => values.tradeNames,
  getErrorText: (t, { errors }) =>
    errors.tradeNames && getErrorText(t, errors.tradeNames),
};
