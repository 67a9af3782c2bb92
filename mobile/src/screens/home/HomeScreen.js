import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import PinChip from '../../components/PinChip';
import ProductGrid from '../../components/ProductGrid';
import Screen from '../../components/Screen';
import SearchBar, { SEARCH_PROMPT } from '../../components/SearchBar';
import SectionTitle from '../../components/SectionTitle';
import Touchable from '../../components/Touchable';
import { useOnline } from '../../hooks/useOnline';
import { useLibraryStore } from '../../state/libraryStore';
import { colors, space } from '../../styles';
import CategoryGrid from './CategoryGrid';
import RecentProducts from './RecentProducts';

const productsOf = (entries) => entries.map((entry) => entry.product);

const HomeScreen = ({ navigation }) => {
  const online = useOnline();
  const { saved, recent } = useLibraryStore();

  const searchBar = (
    <SearchBar>
      <Touchable
        label={SEARCH_PROMPT}
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <AppText color={colors.secondaryOnTint} numberOfLines={1}>
          {SEARCH_PROMPT}
        </AppText>
      </Touchable>
    </SearchBar>
  );

  return (
    <Screen title="Compare" actions={<PinChip />} belowHeader={searchBar} scroll={false}>
      <ProductGrid
        products={productsOf(saved)}
        ListHeaderComponent={
          <View style={styles.sections}>
            {!online && (
              <Banner tone="warning" icon="cloud-offline">
                {"You're offline. Saved and recent products still open."}
              </Banner>
            )}
            <SectionTitle>Categories</SectionTitle>
            <CategoryGrid />
            {recent.length > 0 && <RecentProducts products={productsOf(recent)} />}
            <SectionTitle>Saved</SectionTitle>
            {saved.length === 0 && (
              <Banner tone="neutral" icon="heart-outline">
                Tap the heart on a product to keep it here.
              </Banner>
            )}
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { flex: 1, justifyContent: 'center' },
  sections: { gap: space.md },
});

export default HomeScreen;
