import {cleanupAsync} from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop first, so library timers fire outside act().
afterEach(cleanupAsync);
