import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from './Divider';
import {spacing} from '../utils/metrics';

interface DividedRowsProps {
  children: ReactElement[];
}

/** The keyed rows that end a card, each below a divider. */
export function DividedRows({children}: DividedRowsProps) {
  return (
    <View style={styles.rows}>
      {children.map(row => (
        <Fragment key={row.key}>
          <Divider />
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({rows: {marginBottom: -spacing.gutter}});
