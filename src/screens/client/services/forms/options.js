/** Lists `values` as options that are labelled by the strings `<textKey>.<value>`. */
export const listOptions = (t, textKey, values) =>
  values.map(value => ({ value, label: t(`${textKey}.${value}`) }));

/** Like listOptions, for strings that have a `title` and a `description`. */
export const listDescribedOptions = (t, textKey, values) =>
  values.map(value => ({
    value,
    label: t(`${textKey}.${value}.title`),
    description: t(`${textKey}.${value}.description`),
  }));
