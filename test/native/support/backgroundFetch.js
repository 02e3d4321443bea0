import { jest } from '@jest/globals';
import { emitter } from './phone';

/** The native module of react-native-background-fetch. */
export const createBackgroundFetch = () => ({
  ...emitter,
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
});
