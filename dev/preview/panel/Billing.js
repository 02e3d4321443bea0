import { Action, Choice, Group, Section } from './parts';
import { useStandIn } from './stand-in';

const PIX_MODES = [
  ['listed', 'In the list'],
  ['onRequest', 'On request'],
  ['withoutAmount', 'No amount'],
  ['corrupt', 'Corrupt'],
  ['none', 'None'],
];

export function Billing() {
  const { link, providers, act } = useStandIn();
  const provider = providers.find(
    ({ providerId }) => providerId === link?.providerId,
  );
  return (
    <Section title="Billing">
      <Group label="The oldest unpaid invoice">
        <Action label="Mark paid" name="payInvoice" />
        <Action
          label="Mark paid, with no event"
          name="payInvoice"
          input={{ quietly: true }}
        />
        <Action label="Cancel" name="cancelInvoice" />
        <Action
          label="Lower to R$ 50"
          name="repriceInvoice"
          input={{ amountCents: 5000 }}
        />
      </Group>
      <Group label="Issue">
        <Action label="One invoice" name="issueInvoices" />
        <Action
          label="12 instalments"
          name="issueInvoices"
          input={{ count: 12 }}
        />
      </Group>
      <Choice
        label="PIX codes"
        disabled={!link}
        options={PIX_MODES}
        value={provider?.pix}
        onChoose={(mode, label) => act(label, 'setPixMode', { mode })}
      />
    </Section>
  );
}
