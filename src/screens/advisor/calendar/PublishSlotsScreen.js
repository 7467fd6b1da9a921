import {
  countSlotsPerDay,
  SLOT_DURATIONS_MIN,
  SLOT_TIMES,
  slotScheduleSchema,
} from '@marsa/domain/appointments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipsField from '../../../components/form/ChipsField';
import FieldMessage from '../../../components/form/FieldMessage';
import { useField } from '../../../components/form/FormContext';
import FormScreen from '../../../components/form/FormScreen';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { usePublishSlots } from '../../../hooks/useAppointments';
import { layout } from '../../../styles/layout';
import { getCurrentDate } from '../../../utils/currentDate';
import { showErrorToast, showToast } from '../../../utils/toast';
import CalendarCard from '../../common/appointments/CalendarCard';

// The list starts with working hours; the early hours follow at its end.
const FIRST_TIME_INDEX = SLOT_TIMES.indexOf('08:00');
const TIME_OPTIONS = [
  ...SLOT_TIMES.slice(FIRST_TIME_INDEX),
  ...SLOT_TIMES.slice(0, FIRST_TIME_INDEX),
].map(time => ({ value: time, label: time }));

function DatesField({ initialDate }) {
  const { t } = useTranslation();
  const field = useField('dates');
  const dates = field.value;
  const toggleDate = date =>
    field.setValue(
      dates.includes(date)
        ? dates.filter(other => other !== date)
        : [...dates, date],
    );
  return (
    <View ref={field.viewRef} collapsable={false} style={layout.stack}>
      <CalendarCard
        initialDate={initialDate}
        getDayState={date => ({ isSelected: dates.includes(date) })}
        onSelect={toggleDate}
        isOutlined
      />
      <FieldMessage errorCode={field.errorCode} hint={t('slots.datesHint')} />
    </View>
  );
}

function showResult(t, { publishedCount, skippedCount }) {
  if (publishedCount === 0) {
    showErrorToast(t('slots.nonePublished'));
  } else {
    showToast(
      t(skippedCount > 0 ? 'slots.somePublished' : 'slots.published', {
        publishedCount,
        skippedCount,
      }),
    );
  }
}

/** Route parameter: `date`, which starts selected. */
export default function PublishSlotsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const publishSlots = usePublishSlots();
  const form = useForm({
    schema: slotScheduleSchema,
    context: { currentDate: getCurrentDate() },
    initialValues: {
      dates: [route.params.date],
      startTime: '09:00',
      endTime: '12:00',
      durationMin: 30,
    },
    onSubmit: schedule => publishSlots.mutateAsync(schedule),
    onSuccess: result => {
      showResult(t, result);
      navigation.goBack();
    },
  });
  const slotCount = form.values.dates.length * countSlotsPerDay(form.values);
  return (
    <FormScreen
      isPlain
      form={form}
      title={t('slots.add')}
      submitLabel={
        slotCount > 0
          ? t('slots.publishCount', { count: slotCount })
          : t('slots.publish')
      }
    >
      <DatesField initialDate={route.params.date} />
      <View style={layout.fieldRow}>
        <SelectField
          name="startTime"
          label={t('slots.startTime')}
          options={TIME_OPTIONS}
          style={layout.fill}
        />
        <SelectField
          name="endTime"
          label={t('slots.endTime')}
          options={TIME_OPTIONS}
          style={layout.fill}
        />
      </View>
      <ChipsField
        name="durationMin"
        label={t('slots.duration')}
        options={SLOT_DURATIONS_MIN.map(value => ({
          value,
          label: t('slots.shortMinutes', { minutes: value }),
        }))}
      />
      <TextField
        name="location"
        label={t('slots.location')}
        hint={t('slots.locationHint')}
        onDone={form.submit}
      />
    </FormScreen>
  );
}
