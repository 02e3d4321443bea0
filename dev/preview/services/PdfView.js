import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

async function drawPages(url) {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url, isEvalSupported: false }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 2 });
    const { width, height } = viewport;
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport })
      .promise;
    const text = (await page.getTextContent()).items
      .map(({ str }) => str)
      .join(' ');
    pages.push({ uri: canvas.toDataURL(), aspectRatio: width / height, text });
  }
  await pdf.destroy();
  return pages;
}

export function PdfView({ uri, onError, style }) {
  const [pages, setPages] = useState([]);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    drawPages(uri).then(setPages, error => fail(error));
  }, [uri]);

  return (
    <ScrollView tabIndex={0} style={style} contentContainerStyle={styles.pages}>
      {pages.map(({ aspectRatio, text, ...source }, index) => (
        <Image
          key={index}
          aria-label={text}
          source={source}
          style={{ aspectRatio }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { gap: 12, padding: 12 },
});
