import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { MAX_ATTACHMENT_BYTES } from '@lampejo/domain/tickets';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { assertRefused, LOGINS, startFor } from '../harness.js';
import { formOf, openTicket, PDF_BYTES, picture, TICKET } from '../support.js';

const pdfOfSize = size => Buffer.concat([PDF_BYTES], size);

test("a subscriber's attachments", async t => {
  const { signIn, provider, context, db } = await startFor(t);
  const marina = await signIn(LOGINS.upToDate);

  async function roundTrip(name, bytes) {
    const [attachment] = (await openTicket(marina, [[name, bytes]])).messages[0]
      .attachments;
    return { ...attachment, response: await marina.get(attachment.url) };
  }

  await t.test(
    'a refusal names the file and the cause, and saves nothing',
    async () => {
      const jpeg = await picture(400, 400).jpeg().toBuffer();
      for (const [bytes, status, code, reason] of [
        [
          Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
          415,
          'attachment_type',
          'unsupported',
        ],
        [Buffer.alloc(0), 415, 'attachment_type', 'empty'],
        [jpeg.subarray(0, 400), 415, 'attachment_type', 'damaged'],
        [
          pdfOfSize(MAX_ATTACHMENT_BYTES + 1),
          413,
          'attachment_too_large',
          'too_large',
        ],
        [
          await picture(40_000, 2).png().toBuffer(),
          413,
          'attachment_too_large',
          'too_many_pixels',
        ],
      ]) {
        const response = await marina.post(
          '/tickets',
          formOf(TICKET, [
            ['boa.jpg', jpeg],
            ['foto.jpg', bytes],
          ]),
        );
        const refusal = assertRefused(response, status, code);
        assert.deepEqual(
          [refusal.fileName, refusal.reason],
          ['foto.jpg', reason],
        );
      }
      const four = Array(4).fill(['a.pdf', PDF_BYTES]);
      assertRefused(
        await marina.post('/tickets', formOf(TICKET, four)),
        413,
        'too_many_attachments',
      );
      assert.deepEqual(
        await db.rows('SELECT FROM tickets UNION ALL SELECT FROM attachments'),
        [],
      );
    },
  );

  await t.test('a photo loses its location and stays upright', async () => {
    const photo = await picture(1200, 800)
      .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { response, url } = await roundTrip('foto.jpg', photo);
    const { width, height, exif, orientation } = await sharp(
      response.rawPayload,
    ).metadata();
    assert.deepEqual(
      [width, height, exif, orientation],
      [800, 1200, undefined, undefined],
    );
    const thumbnail = await marina.get(`${url}?thumbnail=true`);
    assert.equal((await sharp(thumbnail.rawPayload).metadata()).height, 640);
  });

  await t.test(
    'the type is judged by content, and HEIC is stored as JPEG',
    async () => {
      const heic = await readFile(new URL('gradient.heic', import.meta.url));
      for (const [format, bytes] of [
        ['png', await picture(96, 64).png().toBuffer()],
        ['webp', await picture(96, 64).webp().toBuffer()],
        ['gif', await picture(96, 64).gif().toBuffer()],
        ['jpeg', heic],
      ]) {
        const { mimeType, response } = await roundTrip('arquivo.pdf', bytes);
        const stored = await sharp(response.rawPayload).metadata();
        assert.deepEqual(
          [mimeType, stored.format, stored.width],
          [`image/${format}`, format, 96],
        );
      }
    },
  );

  await t.test(
    'a PDF of exactly 10 MiB, with an awkward name, arrives whole at both ends',
    async () => {
      const name = '../conta "março" 1/2 😀.pdf';
      const bytes = pdfOfSize(MAX_ATTACHMENT_BYTES);
      const { fileName, response } = await roundTrip(name, bytes);
      assert.equal(fileName, name);
      assert.ok(response.rawPayload.equals(bytes));
      assert.equal(
        contentDisposition.parse(response.headers['content-disposition'])
          .parameters.filename,
        '.._conta "março" 1_2 😀.pdf',
      );

      await context.jobs.idle();
      const [delivered] = provider
        .readTickets(marina.ids)
        .flatMap(({ messages }) => messages[0].attachments)
        .filter(({ mimeType }) => mimeType === 'application/pdf');
      assert.equal(delivered.fileName, '.._conta %22março%22 1_2 😀.pdf');
      assert.ok(Buffer.from(delivered.base64, 'base64').equals(bytes));
    },
  );
});

test("an agent's attachments", async t => {
  const { signIn, provider, context, clock } = await startFor(t);
  const marina = await signIn(LOGINS.upToDate);
  const { ticketId } = await openTicket(marina);
  await context.jobs.idle();

  await t.test('are fetched, and an unusable one hides no other', async () => {
    const attachments = [
      { fileName: 'laudo.pdf', base64: PDF_BYTES.toString('base64') },
      { fileName: 'planilha.csv', base64: btoa('a;b') },
      {
        fileName: 'enorme.pdf',
        base64: pdfOfSize(MAX_ATTACHMENT_BYTES + 1).toString('base64'),
      },
    ];
    await provider.replyToTicket({
      ...marina.ids,
      body: 'Segue o laudo.',
      attachments,
    });
    await context.jobs.idle();

    const received = (await marina.get(`/tickets/${ticketId}`)).json()
      .messages[1].attachments;
    assert.deepEqual(
      received.map(({ state }) => state),
      ['stored', 'unavailable', 'unavailable'],
    );
    assert.ok((await marina.get(received[0].url)).rawPayload.equals(PDF_BYTES));
    assertRefused(await marina.get(received[1].url), 404, 'not_found');
  });

  await t.test('must lie under apiBase', async () => {
    for (const path of [
      `${provider.url}/logos/serra-azul.png`,
      '/../vale-net/subscribers',
      '/a/%2e%2e/b',
      '/a%2F..',
    ]) {
      const data = {
        ticketId,
        messageId: 'x',
        body: '',
        sentAt: clock.now(),
        attachments: [{ fileName: 'a', path }],
      };
      assert.equal(
        (await provider.world.emit(marina.ids, 'ticket.replied', data)).status,
        400,
        path,
      );
    }
  });
});
