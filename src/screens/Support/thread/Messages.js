import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from 'i18next';
import { Fragment, useState } from 'react';
import { Button, Text } from '../../../components';
import { palette } from '../../../constants';
import { Bubble } from './Bubble';

const PAGE = 30;

function dayOf({ sentAt }) {
  const nearby = ['today', 'yesterday'][
    differenceInCalendarDays(Date.now(), sentAt)
  ];
  return nearby
    ? t(`support.thread.${nearby}`)
    : lightFormat(sentAt, 'dd/MM/yyyy');
}

/** The latest messages under their days, with the earlier ones a tap away. */
export function Messages({ messages }) {
  const [hidden, setHidden] = useState(messages.length - PAGE);
  const shown = messages.slice(Math.max(0, hidden));

  return (
    <>
      {hidden > 0 && (
        <Button
          variant="link"
          label={t('support.thread.earlier')}
          onPress={() => setHidden(hidden - PAGE)}
        />
      )}
      {shown.map((message, index) => (
        <Fragment key={message.messageId}>
          {(index === 0 || dayOf(message) !== dayOf(shown[index - 1])) && (
            <Text
              role="heading"
              variant="eyebrow"
              color={palette.quiet}
              centered
            >
              {dayOf(message)}
            </Text>
          )}
          <Bubble message={message} />
        </Fragment>
      ))}
    </>
  );
}
