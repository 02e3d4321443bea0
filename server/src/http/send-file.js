import contentDisposition from 'content-disposition';

export const sendFile = (reply, { fileName, mimeType, bytes }) =>
  reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(fileName))
    .send(bytes);
