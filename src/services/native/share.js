import Share from 'react-native-share';

const open = options => Share.open({ ...options, failOnCancel: false });

/** The system's share sheet. Closing it without choosing is not a failure. */
export const share = {
  file: ({ uri, mimeType }) => open({ url: uri, type: mimeType }),
  text: message => open({ message }),
};
