import { useRef } from 'react';

// The packaged mock returns a new ref on every render, where the real hook keeps one.
module.exports = {
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useAnimatedRef: () => useRef(null),
};
