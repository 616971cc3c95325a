import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import type { Product } from '@/domain/product';
import { createStyles } from '@/hooks/useTheme';

import { getProductIcon } from './getProductIcon';

/** The package photo. An icon shows until it has loaded, and when there is none. */
export function ProductImage({ product }: { product: Product }) {
  const styles = useStyles();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View aria-hidden>
      <IconTile size="large" {...getProductIcon(product.categoryTags)} />
      {product.imageUrl && (
        <Image
          testID="product-photo"
          source={product.imageUrl}
          contentFit="contain"
          style={[styles.photo, isLoaded && styles.loadedPhoto]}
          onLoad={() => setIsLoaded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  photo: { position: 'absolute', inset: 0, borderRadius: radii.card },
  loadedPhoto: { backgroundColor: colors.inset },
}));
