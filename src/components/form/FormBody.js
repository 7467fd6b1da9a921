import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout';
import { FormContext } from './FormContext';

/** The scrolling area that holds a form's fields. */
export default function FormBody({
  form,
  style = layout.screenContent,
  children,
}) {
  const { refs } = form.fieldRegistry;
  return (
    <FormContext value={form}>
      <ScrollView ref={refs.scrollView} keyboardShouldPersistTaps="handled">
        <View ref={refs.content} collapsable={false} style={style}>
          {children}
        </View>
      </ScrollView>
    </FormContext>
  );
}
