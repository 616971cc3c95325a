import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { createStyles } from '@/hooks/useTheme';
import type { ListItemInput } from '@/stores/listActions';

import { AddToCartSheet } from './AddToCartSheet';
import type { ItemDraft } from './itemDraft';
import { NameItemSheet } from './NameItemSheet';

/** Works in every state of the look-up: while there is no name, it asks for one. */
export function ProductActions({ draft }: { draft: ItemDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { addItem, getRefusalCode } = useListActions();
  const requireSignIn = useRequireSignIn();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  // The draft is captured on opening, so a look-up that ends meanwhile does not alter the form.
  const [prompt, setPrompt] = useState<{ kind: 'name' | 'cart'; draft: ItemDraft } | null>(null);

  function addListItem(item: ListItemInput) {
    requireSignIn(() => {
      const result = addItem(item);
      if (!result.ok) return showToast({ tone: 'error', message: getErrorMessage(result.code) });
      const messageKey = item.inCart ? 'product.addedToCart' : 'product.addedToList';
      triggerHaptic('tick');
      showToast({ message: t(messageKey, { name: item.name }), onUndo: result.undo });
    });
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('product.addToList')}
        style={styles.action}
        onPress={() => (draft.name ? addListItem(draft) : setPrompt({ kind: 'name', draft }))}
      />
      <Button
        label={t('product.addToCart')}
        style={styles.action}
        onPress={() => setPrompt({ kind: 'cart', draft })}
      />
      {prompt?.kind === 'name' && (
        <NameItemSheet
          title={t('product.addToList')}
          barcode={draft.barcode}
          getRefusalCode={(name) => getRefusalCode({ ...draft, name })}
          onSubmit={(name) => addListItem({ ...draft, name })}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt?.kind === 'cart' && (
        <AddToCartSheet
          draft={prompt.draft}
          getRefusalCode={(values) => getRefusalCode({ ...draft, ...values, inCart: true })}
          onSubmit={(values) => addListItem({ ...draft, ...values, inCart: true })}
          onClose={() => setPrompt(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
}));
