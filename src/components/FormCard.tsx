import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Text} from './Text';
import {spacing} from '../utils/metrics';

interface FormCardProps extends PropsWithChildren {
  title: string;
  description: string;
}

/** A settings card: a title, one explanation and the controls. */
export function FormCard({title, description, children}: FormCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: 20},
  heading: {gap: spacing.xs},
});
