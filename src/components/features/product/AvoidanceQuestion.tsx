import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { ALLERGENS } from '@/domain/product';
import { useIsStacked } from '@/hooks/useIsCompact';
import {
  useAvoidances,
  useHasAnsweredAvoidances,
  usePreferenceActions,
} from '@/hooks/usePreferences';
import { createStyles } from '@/hooks/useTheme';

import { ALLERGEN_ICONS } from './allergenAppearance';

const PREFERENCE_KEYS = { gluten: 'avoidGluten', lactose: 'avoidLactose' } as const;

/** Asked on the first Product sheet only. A choice applies at once, so leaving cannot lose it. */
export function AvoidanceQuestion() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const avoidances = useAvoidances();
  const hasAnswered = useHasAnsweredAvoidances();
  const { setAvoidances } = usePreferenceActions();
  const [isOpen, setIsOpen] = useState(!hasAnswered);

  // Ignoring the question counts as skipping it.
  useEffect(() => {
    if (!hasAnswered) setAvoidances({});
  }, [hasAnswered, setAvoidances]);

  if (!isOpen) return null;
  const hasChoice = avoidances.avoidGluten || avoidances.avoidLactose;
  const dismissButton = (
    <Button
      variant="text"
      size="small"
      label={t(hasChoice ? 'allergens.question.done' : 'allergens.question.skip')}
      style={!isStacked && styles.dismiss}
      onPress={() => setIsOpen(false)}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="rowTitle" accessibilityRole="header" style={styles.title}>
          {t('allergens.question.title')}
        </Text>
        {!isStacked && dismissButton}
      </View>
      <Text variant="caption" tone="muted">
        {t('allergens.question.message')}
      </Text>
      <View style={styles.choices}>
        {ALLERGENS.map((allergen) => {
          const key = PREFERENCE_KEYS[allergen];
          return (
            <Chip
              key={allergen}
              label={t(`allergens.name.${allergen}`)}
              icon={avoidances[key] ? Check : ALLERGEN_ICONS[allergen]}
              selected={avoidances[key]}
              onPress={() => setAvoidances({ [key]: !avoidances[key] })}
            />
          );
        })}
      </View>
      {isStacked && dismissButton}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  dismiss: { marginVertical: -spacing.md, marginRight: -spacing.md },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
