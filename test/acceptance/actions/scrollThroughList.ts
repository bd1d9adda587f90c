import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceTime } from '../../renderApp';

const VIEWPORT = { width: 390, height: 100_000 };

/** Jest performs no layout. This gives the top list a viewport so tall that it mounts every item. */
export async function scrollThroughList() {
  const scrollView = screen.UNSAFE_getAllByType(FlatList).at(-1).findByType('RCTScrollView');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, VIEWPORT.height);
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) await advanceTime(100);
}
