import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/rows/ChoiceRow';
import { Row, type RowProps } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';

type PreferenceRowProps<Value extends string> = Pick<RowProps, 'title' | 'icon' | 'iconTone'> & {
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** Shows a setting's current value, and opens a sheet of its choices. */
export function PreferenceRow<Value extends string>({
  values,
  value,
  getLabel,
  onChange,
  ...rowProps
}: PreferenceRowProps<Value>) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseValue(chosenValue: Value) {
    setIsChoosing(false);
    onChange(chosenValue);
  }

  return (
    <>
      <Row
        {...rowProps}
        chevron
        trailing={
          <Text variant="caption" tone="muted">
            {getLabel(value)}
          </Text>
        }
        onPress={() => setIsChoosing(true)}
      />
      <Sheet visible={isChoosing} title={rowProps.title} onClose={() => setIsChoosing(false)}>
        <RowGroup>
          {values.map((choice) => (
            <ChoiceRow
              key={choice}
              title={getLabel(choice)}
              subtitle={choice === 'system' ? t('account.followsSystem') : undefined}
              selected={choice === value}
              onPress={() => chooseValue(choice)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
