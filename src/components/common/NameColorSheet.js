import { useFormik } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../../ui/Button';
import { ColorPicker } from '../../ui/ColorPicker';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

function NameColorForm({
  initialValues,
  nameSchema,
  placeholder,
  submitLabel,
  onSubmit,
  onNameChange,
}) {
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues,
    validationSchema: object({ name: nameSchema }),
    onSubmit: async ({ name, color }) => {
      const fields = { name: nameSchema.cast(name), color };
      const changes = Object.entries(fields).filter(([key, value]) => value !== initialValues[key]);
      onSubmit(fields, Object.fromEntries(changes));
    },
  });
  const isErrorShown = submitCount > 0 || values.name.trim() !== '';

  function handleNameChange(name) {
    setFieldValue('name', name);
    onNameChange(name);
  }

  return (
    <>
      <TextField
        label="Name"
        isInSheet
        autoFocus
        placeholder={placeholder}
        returnKeyType="done"
        submitBehavior="submit"
        value={values.name}
        error={isErrorShown ? errors.name : undefined}
        onChangeText={handleNameChange}
        onSubmitEditing={submitForm}
      />
      <ColorPicker
        value={values.color}
        onChange={(color) => setFieldValue('color', color)}
        style={styles.colors}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}

/**
 * The form of a project or a tag. `onSubmit` receives the valid, normalized `{ name, color }`, and
 * then those of them that the user changed, since another device may have changed the rest. It
 * closes the sheet if it saves them. `children` stand below the button.
 */
export function NameColorSheet({ title, onClose, children, ...formProps }) {
  const [hasUnsavedName, setHasUnsavedName] = useState(false);
  const confirmDiscard = useDiscardGuard(hasUnsavedName, onClose);
  return (
    <Sheet title={title} onClose={onClose} onCloseRequest={confirmDiscard}>
      <NameColorForm
        {...formProps}
        onNameChange={(name) => setHasUnsavedName(name.trim() !== formProps.initialValues.name)}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the sheet's margins, which aligns the outer swatches with the field.
  colors: { marginHorizontal: -8 },
});
