import { useState } from 'react';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import PinChip from '../../components/PinChip';
import Screen from '../../components/Screen';
import { usePin } from '../../state/profileStore';
import { categoryName } from '../../utils/text';
import CategoryProducts from './CategoryProducts';

const SORTS = { price: 'Lowest price', name: 'Name' };

const CategoryScreen = ({ navigation, route }) => {
  const pin = usePin();
  const [sort, setSort] = useState('price');
  const [sorting, setSorting] = useState(0);
  const { categoryId } = route.params;
  const name = categoryName(categoryId);

  if (!name) {
    return (
      <Screen title="Category" onBack={navigation.goBack}>
        <EmptyState
          icon="grid-outline"
          title="No such category"
          message="Go back to see all seven."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={name}
      onBack={navigation.goBack}
      actions={<PinChip />}
      belowHeader={<ChoiceChips label="Sort by" choices={SORTS} value={sort} onChange={setSort} />}
      scroll={false}
    >
      <CategoryProducts
        key={`${categoryId} ${sort} ${pin} ${sorting}`}
        {...{ categoryId, sort, pin }}
        onSortAgain={() => setSorting(sorting + 1)}
      />
    </Screen>
  );
};

export default CategoryScreen;
