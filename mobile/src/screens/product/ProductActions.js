import IconButton from '../../components/IconButton';
import { feelTap } from '../../services/haptics';
import { shareText } from '../../services/shareText';
import { useLibraryStore } from '../../state/libraryStore';
import { colors } from '../../styles';
import { comparisonText } from '../../utils/comparisonText';

const ProductActions = ({ product, pin, offers }) => {
  const { saved, save, unsave } = useLibraryStore();
  const isSaved = saved.some((entry) => entry.productId === product.id);

  const handleSave = () => {
    feelTap();
    if (isSaved) unsave(product.id);
    else save(product);
  };

  return (
    <>
      {offers.length > 0 && (
        <IconButton
          icon="share-social-outline"
          label="Share this comparison"
          onPress={() => shareText(comparisonText({ product, pin, offers }))}
        />
      )}
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        label={isSaved ? 'Remove from saved' : 'Save'}
        color={isSaved ? colors.accent : colors.text}
        onPress={handleSave}
      />
    </>
  );
};

export default ProductActions;
