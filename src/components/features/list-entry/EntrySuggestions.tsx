import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/controls/Chip';
import { ChipStrip } from '@/components/ui/controls/ChipStrip';
import type { ListEntry } from '@/domain/listEntry';
import type { ProductIdentity } from '@/domain/names';
import { formatMeasure } from '@/domain/quantity';
import { applySuggestion, findSuggestions } from '@/domain/suggestions';
import { useSuggestionIndex } from '@/hooks/useSuggestionIndex';

import { parseEntries } from './parseEntries';

type EntrySuggestionsProps = {
  text: string;
  onSubmit: () => void;
  onChoose: (entry: ListEntry & ProductIdentity) => void;
};

/**
 * Shows how `text` will be read, then the names that complete it. It stays mounted while the field
 * is empty, so that past items load before the signal is lost.
 */
export function EntrySuggestions({ text, onSubmit, onChoose }: EntrySuggestionsProps) {
  const { t } = useTranslation();
  const index = useSuggestionIndex();
  const [entry, ...otherEntries] = parseEntries(text);
  if (entry === undefined || otherEntries.length > 0) return null;

  const measure = formatMeasure(entry);
  return (
    <ChipStrip>
      <Chip
        selected
        label={`${measure} · ${entry.name}`}
        accessibilityLabel={t('listEntry.interpretation', { name: entry.name, measure })}
        onPress={onSubmit}
      />
      {findSuggestions(index, entry.name).map((suggestion) => (
        <Chip
          key={suggestion.name}
          icon={suggestion.isPastItem ? History : Plus}
          label={suggestion.name}
          accessibilityLabel={t('list.addNamed', { name: suggestion.name })}
          onPress={() => onChoose(applySuggestion(text, suggestion))}
        />
      ))}
    </ChipStrip>
  );
}
