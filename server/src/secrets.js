import {
  createCipheriv,
  createDecipheriv,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = token => hash('sha256', token, 'base64url');

/** All that depends on the two secrets kept outside the database. */
export function createSecrets({ DOCUMENT_SALT, SECRET_KEY }) {
  const key = Buffer.from(
    hkdfSync('sha256', SECRET_KEY, '', 'lampejo:directory', 32),
  );

  function decrypt(sealed) {
    const decipher = createDecipheriv(
      CIPHER,
      key,
      sealed.subarray(0, NONCE_BYTES),
    );
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    try {
      return Buffer.concat([plain, decipher.final()]).toString();
    } catch {
      return null;
    }
  }

  return {
    saltFingerprint: hash('sha256', `fingerprint:${DOCUMENT_SALT}`).slice(
      0,
      12,
    ),

    saltDocument: docHash =>
      hash('sha256', DOCUMENT_SALT + docHash.toLowerCase(), 'buffer'),

    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    opens: sealed => decrypt(sealed) !== null,

    unseal(sealed) {
      const plain = decrypt(sealed);
      if (plain === null) {
        throw new Error(
          'SECRET_KEY is not the key that the directory was stored with. If that key is lost, run "providers apply" with every entry.',
        );
      }
      return plain;
    },
  };
}
