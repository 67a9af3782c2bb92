import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { categoryLooks, colors, radius } from '../styles';
import IconTile from './IconTile';

/** The product's picture, or its category's icon when there is none or it will not load. */
const ProductImage = ({ product: { imageUrl, categoryId }, size = 56 }) => {
  const [brokenUrl, setBrokenUrl] = useState(null);
  const look = categoryLooks[categoryId] ?? categoryLooks.vitamins;

  if (!imageUrl || imageUrl === brokenUrl) {
    return <IconTile icon={look.icon} look={look} size={size} />;
  }
  return (
    <Image
      source={imageUrl}
      accessibilityLabel=""
      aria-hidden
      contentFit="contain"
      recyclingKey={imageUrl}
      onError={() => setBrokenUrl(imageUrl)}
      style={[styles.image, { width: size, height: size }]}
    />
  );
};

const styles = StyleSheet.create({
  image: { borderRadius: radius.card, backgroundColor: colors.surface },
});

export default ProductImage;
