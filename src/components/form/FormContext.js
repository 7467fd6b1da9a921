import { getIn } from 'formik';
import { createContext, useContext, useEffect, useRef } from 'react';

export const FormContext = createContext(null);

export const useFormContext = () => useContext(FormContext);

/** Connects a field component to its form. Attach `viewRef` to the field's outer view. */
export function useField(name) {
  const form = useFormContext();
  const { fieldRegistry } = form;
  const viewRef = useRef(null);
  const inputRef = useRef(null);
  useEffect(
    () => fieldRegistry.register(name, { viewRef, inputRef }),
    [fieldRegistry, name],
  );
  return {
    value: getIn(form.values, name),
    errorCode: form.errors[name],
    setValue: value => form.setValue(name, value),
    focusNext: () => fieldRegistry.focusNext(name),
    viewRef,
    inputRef,
  };
}
