import { settle, startPhone } from './phone';

/** Starts a phone, and plays its network: `report` and `answer` are about the last request `sent`. */
export function startNetworking() {
  const sent = [];
  const aborted = [];
  const releasedBlobs = [];
  const phone = startPhone({
    modules: {
      Networking: {
        sendRequest: (request, onCreated) => onCreated(sent.push(request)),
        abortRequest: id => aborted.push(sent[id - 1].url),
      },
      BlobModule: {
        getConstants: () => ({}),
        addNetworkingHandler() {},
        createFromParts() {},
        release: blobId => releasedBlobs.push(blobId),
      },
    },
  });

  async function report(event, ...details) {
    await settle();
    await phone.emit(event, [sent.length, ...details]);
  }

  return {
    sent,
    aborted,
    releasedBlobs,
    report,
    async answer(status, body = '') {
      await report('didReceiveNetworkResponse', status, {});
      await report('didReceiveNetworkData', body);
      await report('didCompleteNetworkResponse');
    },
  };
}
