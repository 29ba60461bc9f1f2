import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACE, TYPE_SCALE, WIDE_BUTTON_PT } from '@/constants/design-tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  labelHidden?: boolean;
  /** Such as "12/300". */
  counter?: string;
  help?: string;
  error?: string;
  /** A button inside the field, at its right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden,
  counter,
  help,
  error,
  trailing,
  style,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      {!labelHidden && <FieldLabel label={label} counter={counter} />}
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.scheme}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            trailing !== undefined && styles.besideTrailing,
            {
              color: palette.text,
              backgroundColor: palette.card,
              borderColor: error ? palette.danger : palette.line,
            },
            style,
          ]}
          {...input}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldNote help={help} error={error} />
    </View>
  );
}

export function FieldLabel({ label, counter }: Pick<TextFieldProps, 'label' | 'counter'>) {
  return (
    <View style={styles.labelLine}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="note" tone="muted" tabular>
        {counter}
      </AppText>
    </View>
  );
}

export function FieldNote({ help, error }: Pick<TextFieldProps, 'help' | 'error'>) {
  if (error === undefined && help === undefined) return null;
  return (
    <AppText role={error ? 'alert' : undefined} variant="note" tone={error ? 'danger' : 'muted'}>
      {error ?? help}
    </AppText>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  labelLine: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
  input: {
    fontSize: TYPE_SCALE.body.fontSize,
    minHeight: WIDE_BUTTON_PT,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  besideTrailing: { paddingRight: WIDE_BUTTON_PT },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: SPACE.xs, justifyContent: 'center' },
  multiline: { minHeight: 104, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
