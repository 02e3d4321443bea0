import Pdf from 'react-native-pdf';

/** Shows a local PDF. The library would otherwise trust any certificate. */
export function PdfView({ uri, label, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      accessibilityLabel={label}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
