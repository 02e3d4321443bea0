import { Action, Choice, Group, Section } from './parts';
import { useStandIn } from './stand-in';

const MODES = [
  ['healthy', 'Healthy'],
  ['slow', 'Slow'],
  ['down', 'Down'],
  ['garbage', 'Garbage'],
  ['hanging', 'Hanging'],
];

export function Failures() {
  const { providers, act } = useStandIn();
  return (
    <Section title="Failures">
      {providers.map(({ providerId, name, failure }) => (
        <Choice
          key={providerId}
          label={name}
          options={MODES}
          value={failure.mode}
          onChoose={(mode, label) =>
            act(label, 'setFailure', { providerId, mode })
          }
        />
      ))}
      <Group label="Session">
        <Action label="Expire the token" name="changePassword" />
      </Group>
    </Section>
  );
}
