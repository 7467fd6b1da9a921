import {
  EMIRATES,
  FREE_ZONES,
  OTHER_FREE_ZONE,
} from '@marsa/domain/jurisdictions';
import { useTranslation } from 'react-i18next';
import { useFormContext } from '../../../components/form/FormContext';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';

/** A zone that is known by an acronym also shows its other name, which makes both searchable. */
function describeZone(t, { id, emirate, focus }) {
  const alias = t(`freeZoneAliases.${id}`, { defaultValue: '' });
  const details = [
    t(`emirates.${emirate}`),
    ...focus.map(name => t(`zoneFocus.${name}`)),
  ].join(' · ');
  return alias ? `${alias}\n${details}` : details;
}

function listFreeZoneOptions(t) {
  const zoneOptions = FREE_ZONES.map(zone => ({
    value: zone.id,
    label: t(`freeZones.${zone.id}`),
    description: describeZone(t, zone),
    tags: { emirate: [zone.emirate], focus: zone.focus },
  }));
  return [
    ...zoneOptions,
    { value: OTHER_FREE_ZONE, label: t('freeZones.other') },
  ];
}

function listZoneFilters(t, emirateOptions) {
  const focusOptions = [...new Set(FREE_ZONES.flatMap(zone => zone.focus))].map(
    value => ({ value, label: t(`zoneFocus.${value}`) }),
  );
  return [
    {
      name: 'emirate',
      label: t('company.emirate'),
      allLabel: t('setup.freeZone.allEmirates'),
      options: emirateOptions,
    },
    {
      name: 'focus',
      label: t('setup.freeZone.focus'),
      allLabel: t('setup.freeZone.anyFocus'),
      options: focusOptions,
    },
  ];
}

export default function JurisdictionFields({ jurisdictionType }) {
  const { t } = useTranslation();
  const { values } = useFormContext();
  const emirateOptions = EMIRATES.map(value => ({
    value,
    label: t(`emirates.${value}`),
  }));
  if (jurisdictionType === 'mainland') {
    return (
      <SelectField
        name="jurisdiction"
        label={t('company.emirate')}
        options={emirateOptions}
      />
    );
  }
  return (
    <>
      <SelectField
        name="jurisdiction"
        label={t('company.types.freezone')}
        options={listFreeZoneOptions(t)}
        filters={listZoneFilters(t, emirateOptions)}
      />
      {values.jurisdiction === OTHER_FREE_ZONE && (
        <>
          <TextField
            name="otherZoneName"
            kind="name"
            label={t('company.otherZoneName')}
          />
          <SelectField
            name="otherZoneEmirate"
            label={t('company.emirate')}
            options={emirateOptions}
          />
        </>
      )}
    </>
  );
}
