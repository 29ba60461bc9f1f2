import { characterCount } from '@svs/api';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FormField } from '@/components/text-field';
import { SPACE } from '@/constants/design-tokens';

type LimitedFieldProps<Values extends FieldValues, Parsed> = ComponentProps<
  typeof FormField<Values, Parsed>
> & { limit: number };

/** Shows how much of its limit is used, in what a reader sees as characters. */
export function LimitedField<Values extends FieldValues, Parsed>({
  limit,
  ...field
}: LimitedFieldProps<Values, Parsed>) {
  const text: string | undefined = useWatch({ control: field.control, name: field.name });
  return <FormField counter={`${characterCount(text ?? '')}/${limit}`} {...field} />;
}

/** The body of a sheet: fields that scroll, over buttons that stay in view. */
export function SheetForm({ children, footer }: PropsWithChildren<{ footer: ReactNode }>) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md, paddingHorizontal: SPACE.md },
  footer: { gap: SPACE.sm, padding: SPACE.md },
});
