import { groupThousands } from '@lampejo/domain/money';
import {
  bodyFault,
  bodyLength,
  MAX_BODY_LENGTH,
  MIN_DESCRIPTION_LENGTH,
} from '@lampejo/domain/tickets';
import { t } from 'i18next';
import { object, string } from 'yup';

export const lengthFigures = text => ({
  length: groupThousands(bodyLength(text)),
  min: MIN_DESCRIPTION_LENGTH,
  max: groupThousands(MAX_BODY_LENGTH),
});

const body = opensTicket =>
  string().test('length', (text, { parent, createError }) => {
    const fault = bodyFault(text, {
      opensTicket,
      attachmentCount: parent.attachments.length,
    });
    return (
      !fault ||
      createError({ message: t(`support.form.${fault}`, lengthFigures(text)) })
    );
  });

export const replySchema = object({ body: body(false) });

export const ticketSchema = object({
  subject: string().required(() => t('support.form.subjectMissing')),
  body: body(true),
});
