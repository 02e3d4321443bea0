import NetInfo from '@react-native-community/netinfo';

// Its probe would call a third party, and would take a suspended line for no line.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Reports the connection's type now and on each change: 'wifi', 'cellular', 'none' or another. */
  onChange: listener => NetInfo.addEventListener(({ type }) => listener(type)),
};
