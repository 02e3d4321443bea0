import { Action, Choice, Group, Section } from './parts';
import { useStandIn } from './stand-in';

const STATES = [
  ['active', 'Active'],
  ['reduced', 'Reduced'],
  ['suspended', 'Suspended'],
  ['cancelled', 'Cancelled'],
];

export function Service() {
  const { link, contract, act } = useStandIn();
  return (
    <Section title="Contract">
      <Choice
        label="State"
        disabled={!link}
        options={STATES}
        value={contract?.state}
        onChoose={(state, label) => act(label, 'setContractState', { state })}
      />
      <Choice
        label="In the area"
        disabled={!link}
        options={[
          [false, 'No outage'],
          [true, 'Outage'],
        ]}
        value={Boolean(contract?.outage)}
        onChoose={(active, label) => act(label, 'setOutage', { active })}
      />
      <Group label="The holder">
        <Action label="Loses the trust unlock" name="withdrawTrustUnlock" />
        <Action label="Gains a contract" name="addContract" />
        <Action label="Loses this contract" name="removeContract" />
      </Group>
    </Section>
  );
}
