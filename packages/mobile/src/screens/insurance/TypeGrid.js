import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPE_ICONS } from './describeProposal';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

const CELL_PADDING = 5;

/** A tile for each type of insurance, which opens its quote form. */
export function TypeGrid({ types }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useWindowDimensions().fontScale > 1.1 ? 2 : 3;

  return (
    <View style={styles.grid}>
      {types.map((type) => (
        <View key={type} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Card style={styles.tile} onPress={() => navigation.navigate('InsuranceForm', { type })}>
            <Icon name={TYPE_ICONS[type]} size={28} />
            <Text weight="medium" align="center" style={styles.label}>
              {t(`insurance.types.${type}.name`)}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 0,
    paddingVertical: spacing.md + 2,
  },
  label: { fontSize: 14 },
});
