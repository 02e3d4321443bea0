import { useCondition } from '../conditions';
import { ring } from '../services/notifications';
import { Condition, Group, Section } from './parts';

const SHOWN_REMINDERS = 4;

export function Notifications() {
  const reminders = useCondition('reminders');
  return (
    <Section title="Notifications">
      <Condition
        name="notificationsAllowed"
        label="Permission"
        options={[
          [true, 'Granted'],
          [false, 'Denied'],
        ]}
      />
      <Condition
        name="closedMeanwhile"
        label="A tap finds the app"
        options={[
          [false, 'Running'],
          [true, 'Closed'],
        ]}
      />
      <Group label={`Due reminders pending: ${reminders.length}. Ring one now`}>
        {reminders.slice(0, SHOWN_REMINDERS).map(reminder => (
          <button key={reminder.id} onClick={() => ring(reminder)}>
            {new Date(reminder.at).toLocaleString('pt-BR', {
              dateStyle: 'short',
              timeStyle: 'short',
            })}
          </button>
        ))}
      </Group>
    </Section>
  );
}
