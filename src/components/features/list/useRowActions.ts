import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, AccessibilityInfo } from 'react-native';

import { useListActions } from '@/hooks/useList';
import { useIsGroupedByAisle } from '@/hooks/usePreferences';
import type { ListItem } from '@/types/api';

/** Returns the screen-reader actions that stand in for a row's drag and swipe gestures. */
export function useRowActions(item: ListItem, onDelete: () => void) {
  const { t } = useTranslation();
  const { getItems, moveItem } = useListActions();
  const isGroupedByAisle = useIsGroupedByAisle();

  function moveBy(offset: 1 | -1) {
    const sectionItems = getItems().filter(({ inCart }) => inCart === item.inCart);
    const targetIndex = sectionItems.findIndex(({ id }) => id === item.id) + offset;
    if (targetIndex < 0 || targetIndex >= sectionItems.length) return;
    const otherItems = sectionItems.filter(({ id }) => id !== item.id);
    moveItem(item.id, otherItems[targetIndex - 1]?.id ?? null);
    AccessibilityInfo.announceForAccessibility(
      t('listItem.moved', { position: targetIndex + 1, count: sectionItems.length }),
    );
  }

  const moveActions = [
    { name: 'moveUp', label: t('listItem.moveUp') },
    { name: 'moveDown', label: t('listItem.moveDown') },
  ];

  return {
    accessibilityActions: [
      ...(isGroupedByAisle ? [] : moveActions),
      { name: 'delete', label: t('common.delete') },
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
      if (actionName === 'moveUp') moveBy(-1);
      if (actionName === 'moveDown') moveBy(1);
      if (actionName === 'delete') onDelete();
    },
  };
}
