import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../../rules/categories.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { useLayout } from '../../hooks/useLayout';
import { categoryLooks, space } from '../../styles';

const CategoryGrid = () => {
  const navigation = useNavigation();
  const { tablet, narrow, largeText } = useLayout();
  const phoneColumns = (largeText && 2) || (narrow && 3) || 4;
  const width = `${100 / (tablet ? CATEGORIES.length : phoneColumns)}%`;

  return (
    <View style={styles.grid}>
      {CATEGORIES.map(({ id, name }) => (
        <View key={id} style={[styles.cell, { width }]}>
          <Card
            label={name}
            onPress={() => navigation.navigate('Category', { categoryId: id })}
            style={styles.card}
          >
            <IconTile icon={categoryLooks[id].icon} look={categoryLooks[id]} size={44} round />
            <AppText variant={tablet || largeText ? 'caption' : 'small'} strong>
              {name}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  card: { alignItems: 'center', gap: space.sm, paddingHorizontal: 0, paddingVertical: space.md },
});

export default CategoryGrid;
