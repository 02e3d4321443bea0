import { setConditions, useCondition } from '../conditions';
import { useStandIn } from './stand-in';

export function Section({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Group({ label, disabled, children }) {
  return (
    <fieldset disabled={disabled}>
      <legend>{label}</legend>
      {children}
    </fieldset>
  );
}

/** A button that runs a stand-in action on the active contract. */
export function Action({ label, name, input }) {
  const { link, act } = useStandIn();
  return (
    <button
      type="button"
      disabled={!link}
      onClick={() => act(label, name, input)}
    >
      {label}
    </button>
  );
}

/** One of several values. `options` are `[value, label]` pairs. */
export function Choice({ options, value, onChoose, ...group }) {
  return (
    <Group {...group}>
      {options.map(([option, label]) => (
        <button
          key={label}
          aria-pressed={option === value}
          onClick={() => onChoose(option, label)}
        >
          {label}
        </button>
      ))}
    </Group>
  );
}

/** A Choice of one of the pretend phone's conditions. */
export function Condition({ name, ...choice }) {
  const value = useCondition(name);
  return (
    <Choice
      {...choice}
      value={value}
      onChoose={chosen => setConditions({ [name]: chosen })}
    />
  );
}
