import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { IconComponent } from '@/components/ui/Icon';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useRequirePro } from '@/hooks/useRequirePro';

type ProScreenButtonProps = {
  icon: IconComponent;
  label: string;
  href: '/comparison' | '/summary';
};

/** A header button that opens a Pro screen, by way of the paywall for a free user. */
export function ProScreenButton({ icon, label, href }: ProScreenButtonProps) {
  const openProScreen = useRequirePro();
  const onPress = () => openProScreen(href);
  if (useIsCompact())
    return <IconButton icon={icon} accessibilityLabel={label} onPress={onPress} />;
  return <Button variant="secondary" size="small" icon={icon} label={label} onPress={onPress} />;
}
