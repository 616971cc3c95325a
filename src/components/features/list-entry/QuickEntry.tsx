import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryField } from '@/components/ui/fields/EntryField';
import { spacing } from '@/constants/theme';
import { useIsStacked } from '@/hooks/useIsCompact';

import { EntrySuggestions } from './EntrySuggestions';
import { useQuickEntry } from './useQuickEntry';

export function QuickEntry() {
  const { t } = useTranslation();
  const router = useRouter();
  const isStacked = useIsStacked();
  const { text, error, changeText, addEntry, submitField } = useQuickEntry();

  return (
    <View style={styles.container}>
      <EntryField
        // A single-line native input drops the line breaks of a pasted list.
        multiline
        label={t('list.addLabel')}
        placeholder={t(isStacked ? 'list.addLabel' : 'listEntry.placeholder')}
        submitLabel={t('list.add')}
        scanLabel={t('list.scan')}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmit={submitField}
        onScan={() => router.navigate('/scanner?mode=list')}
      />
      <EntrySuggestions text={error ? '' : text} onSubmit={submitField} onChoose={addEntry} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
