import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { blobUtil } from './support/blobUtil';

NativeModules.ReactNativeBlobUtil = blobUtil;
const { PdfView } = require('../../src/services/native/PdfView');

function show(onError) {
  render(
    <PdfView
      uri="file:///My%20Phone/boleto.pdf"
      label="Boleto"
      onError={onError}
    />,
  );
  return screen.findByLabelText('Boleto');
}

it('opens the file by its plain path, and trusts no unknown certificate', async () => {
  expect((await show()).props).toMatchObject({
    path: '/My Phone/boleto.pdf',
    trustAllCerts: false,
  });
});

it('reports a file that cannot be read', async () => {
  const onError = jest.fn();
  fireEvent(await show(onError), 'change', {
    nativeEvent: { message: 'error|Load pdf failed' },
  });

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
