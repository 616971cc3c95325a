import { Image } from 'expo-image';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { Product } from '@/domain/product';
import { createStyles } from '@/hooks/useTheme';

export const IMAGE_SIZE = 72;

/** The package photo. An icon holds its place until it loads, and when there is none. */
export function ProductImage({ product }: { product: Product }) {
  const styles = useStyles();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View style={[styles.tile, isLoaded && styles.photoTile]}>
      {!isLoaded && (
        <Icon icon={product.isLiquid ? CupSoda : ShoppingBasket} tone="brand" size={32} />
      )}
      {product.imageUrl && (
        <Image
          source={product.imageUrl}
          contentFit="contain"
          transition={150}
          style={styles.photo}
          onLoad={() => setIsLoaded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.brandTint,
  },
  photoTile: { backgroundColor: colors.inset },
  photo: { position: 'absolute', inset: 0 },
}));
