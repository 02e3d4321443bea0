import Pdf from 'react-native-pdf';

/** Shows a local PDF. The library would otherwise trust any certificate. */
export function PdfView({ uri, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
