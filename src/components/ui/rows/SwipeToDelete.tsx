import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

/** Long enough that a sideways slip while scrolling deletes nothing. */
const DELETE_DISTANCE = 110;

function DeleteLabel() {
  const { t } = useTranslation();
  return (
    <>
      <Icon icon={Trash} tone="error" size={20} />
      <Text variant="chip" tone="error">
        {t('common.delete')}
      </Text>
    </>
  );
}

type SwipeToDeleteProps = {
  onDelete: () => void;
  /** Disable the row while `isSwiping`, so that the end of a swipe does not also press it. */
  children: (isSwiping: boolean) => ReactNode;
};

/** Deletes a row that is swiped left. Screen readers need a delete action of the row's own. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  // The label is hidden until a swipe, and would slow the mounting of every row.
  const renderBackdrop = () => (
    <View aria-hidden style={styles.backdrop}>
      {isSwiping && <DeleteLabel />}
    </View>
  );
  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderBackdrop}
      onSwipeableOpen={() => onDelete()}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      childrenContainerStyle={styles.row}
    >
      {/* A swipe that the system cancels reports no end, so a new touch also clears the flag. */}
      <View onTouchStart={() => setIsSwiping(false)}>{children(isSwiping)}</View>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { backgroundColor: colors.card },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.errorTint,
  },
}));
