import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where the app's timers update state outside act().
afterEach(() => cleanup());
