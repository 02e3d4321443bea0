import { LOGINS, PASSWORDS, UNKNOWN_DOCUMENT } from '../../fixtures/logins';
import { PROVIDERS } from '../../fixtures/providers';
import { Section } from './parts';

function Entry({ name, story, text }) {
  return (
    <div className="login">
      <span>
        <strong>{name}</strong>
        <small>{story}</small>
      </span>
      <button title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
        {text}
      </button>
    </div>
  );
}

export function Logins() {
  return (
    <Section title="Test logins (click to copy)">
      {Object.values(LOGINS).map(({ name, story, document }) => (
        <Entry key={name} name={name} story={story} text={document} />
      ))}
      <Entry
        name="Nobody"
        story="Valid, but no provider knows it"
        text={UNKNOWN_DOCUMENT}
      />
      {PROVIDERS.map(({ providerId, name }) => (
        <Entry
          key={providerId}
          name={`Password at ${name}`}
          text={PASSWORDS[providerId]}
        />
      ))}
    </Section>
  );
}
