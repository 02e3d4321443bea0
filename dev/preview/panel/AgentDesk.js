import { fromByteArray } from 'base64-js';
import { Action, Choice, Section } from './parts';
import { useStandIn } from './stand-in';

const encode = async file => ({
  fileName: file.name,
  mimeType: file.type,
  base64: fromByteArray(new Uint8Array(await file.arrayBuffer())),
});

function Message({ message: { messageId, author, body, attachments } }) {
  return (
    <p className="message">
      <strong>{author}:</strong> {body}
      {attachments.map(({ fileName }, index) => (
        <a
          key={index}
          download={fileName}
          href={`/stand-in/desk/files/${messageId}/${index}`}
        >
          {fileName}
        </a>
      ))}
    </p>
  );
}

function Ticket({ ticket: { ticketId, protocol, subject, closed, messages } }) {
  const { act } = useStandIn();

  async function reply(form) {
    const attachments = await Promise.all(
      form
        .getAll('files')
        .filter(file => file.name)
        .map(encode),
    );
    await act('Reply', 'replyToTicket', {
      ticketId,
      body: form.get('body'),
      attachments,
    });
  }

  return (
    <details open={!closed}>
      <summary>
        {protocol} · {subject}
        {closed && ' · closed'}
      </summary>
      {messages.map(message => (
        <Message key={message.messageId} message={message} />
      ))}
      {!closed && (
        <form action={reply}>
          <textarea
            name="body"
            aria-label="Agent's reply"
            placeholder="Write as the agent"
            required
          />
          <input name="files" type="file" aria-label="Agent's files" multiple />
          <button>Reply</button>
          <Action
            label="Close the ticket"
            name="closeTicket"
            input={{ ticketId }}
          />
        </form>
      )}
    </details>
  );
}

export function AgentDesk() {
  const { link, contract, act } = useStandIn();
  const tickets = contract?.tickets ?? [];
  return (
    <Section title="Agent's desk">
      {tickets.length === 0 && <p>No ticket has arrived for this contract.</p>}
      {tickets.toReversed().map(ticket => (
        <Ticket key={ticket.ticketId} ticket={ticket} />
      ))}
      <Choice
        label="New messages"
        disabled={!link}
        options={[
          [false, 'Accepted'],
          [true, 'Refused for good'],
        ]}
        value={contract?.refusesMessages}
        onChoose={(refuses, label) =>
          act(label, 'setRefusesMessages', { refuses })
        }
      />
    </Section>
  );
}
