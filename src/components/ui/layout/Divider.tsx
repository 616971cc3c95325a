import { Divider as PaperDivider } from 'react-native-paper';

import { createStyles } from '@/hooks/useTheme';

/** `inset` lines the divider up with the content of rows. */
export function Divider({ inset = false }: { inset?: boolean }) {
  const styles = useStyles();
  return <PaperDivider bold style={inset && styles.inset} />;
}

const useStyles = createStyles(({ sizes }) => ({
  inset: { marginHorizontal: sizes.rowPadding },
}));
