import { createWatchdog } from '../../../utils/watchdog';

const STREAMS = 4;
const LATENCY_SAMPLES = 5;
const STALL_MS = 15_000;

// The first chunks differ in size, so that the streams never all wait on a round trip at once.
const chunks = (step, size, count) => [
  step,
  2 * step,
  3 * step,
  4 * step,
  ...Array(count).fill(size),
];
const DOWNLOAD_25_MB = chunks(250_000, 1_500_000, 15);
const UPLOAD_10_MB = chunks(100_000, 500_000, 18);
const WARM_UP = Array(STREAMS).fill(1);

const mbps = (bytes, ms) => (bytes * 8) / (ms / 1000) / 1_000_000;
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** Moves every chunk over a few streams, and resolves to the Mbps. `move` gets `(size, reportBytes)`. */
async function timeChunks(sizes, move, onRate) {
  const moved = sizes.map(() => 0);
  const startedAt = performance.now();
  const rate = () => mbps(sum(moved), performance.now() - startedAt);
  let next = 0;

  async function stream() {
    while (next < sizes.length) {
      const index = next++;
      const report = bytes => {
        moved[index] = bytes;
        onRate?.(rate());
      };
      await move(sizes[index], report);
      report(sizes[index]);
    }
  }
  await Promise.all(Array.from({ length: STREAMS }, stream));
  return rate();
}

async function medianLatency(download) {
  const samples = [];
  while (samples.length < LATENCY_SAMPLES) {
    const startedAt = performance.now();
    await download(1);
    samples.push(performance.now() - startedAt);
  }
  return samples.sort((a, b) => a - b)[Math.floor(LATENCY_SAMPLES / 2)];
}

/**
 * Starts a test. `result` resolves to `{latencyMs, downMbps, upMbps}`, and rejects
 * if any transfer fails, stalls, falls short or is cancelled. `onReading` gets
 * each figure's name with its value so far.
 */
export function measureSpeed(transfer, { downloadUrl, uploadUrl }, onReading) {
  const { signal, feed, abort } = createWatchdog(STALL_MS);

  const watched = move => async (size, report) => {
    if (signal.aborted) {
      throw new Error('The test has ended.');
    }
    await move(size, report);
    feed();
  };

  const download = watched(async (size, report) => {
    function onProgress(bytes) {
      feed();
      report?.(bytes);
    }
    if (
      (await transfer.download(downloadUrl.replace('{bytes}', size), {
        signal,
        onProgress,
      })) !== size
    ) {
      throw new Error('The download was not the size that was asked for.');
    }
  });

  async function measure(figure, sizes, move) {
    await timeChunks(WARM_UP, move);
    return timeChunks(sizes, move, value => onReading(figure, value));
  }

  async function run() {
    const bodies = await transfer.prepareUpload([...WARM_UP, ...UPLOAD_10_MB]);
    // Upload progress counts what the system has buffered, so only an answered chunk counts.
    const upload = watched(size =>
      bodies.send(uploadUrl, size, { signal, onProgress: feed }),
    );
    try {
      await download(1);
      const latencyMs = await medianLatency(download);
      onReading('latencyMs', latencyMs);
      const downMbps = await measure('downMbps', DOWNLOAD_25_MB, download);
      const upMbps = await measure('upMbps', UPLOAD_10_MB, upload);
      return { latencyMs, downMbps, upMbps };
    } finally {
      await bodies.release();
    }
  }

  return { result: run().finally(abort), cancel: abort };
}
