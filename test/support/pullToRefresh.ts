import { act, screen } from '@testing-library/react-native';

/** Pulls down the last scroll view that has a refresh control, which is the top screen's. */
export async function pullToRefresh() {
  const scrollView = screen.container.queryAll(({ props }) => Boolean(props.refreshControl)).at(-1);
  if (scrollView === undefined) throw new Error('no scroll view has a refreshControl');
  await act(() => scrollView.props.refreshControl.props.onRefresh());
}
