import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="medium" tone="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
