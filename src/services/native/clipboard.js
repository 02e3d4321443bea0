import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = { write: async text => Clipboard.setString(text) };
