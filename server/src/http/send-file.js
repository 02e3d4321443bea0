import contentDisposition from 'content-disposition';

/** A name for a header, which its receiver may use as a path. */
export const withoutSlashes = fileName => fileName.replace(/[/\\]/g, '_');

export const sendFile = (reply, { fileName, mimeType, bytes }) =>
  reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(withoutSlashes(fileName)))
    .send(bytes);
