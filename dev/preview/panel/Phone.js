import { Condition, Group, Section } from './parts';

const relaunch = () =>
  document.querySelector('iframe').contentWindow.location.reload();

// As on iOS, the keychain outlives the app.
async function reinstall() {
  Object.keys(localStorage)
    .filter(key => !key.startsWith('keychain/'))
    .forEach(key => localStorage.removeItem(key));
  await Promise.all((await caches.keys()).map(name => caches.delete(name)));
  window.location.reload();
}

export function Phone() {
  return (
    <Section title="The phone">
      <Condition
        name="network"
        label="Network"
        options={[
          ['wifi', 'Wi-Fi'],
          ['cellular', 'Mobile data'],
          ['none', 'Offline'],
        ]}
      />
      <Condition
        name="foreground"
        label="Lampejo is"
        options={[
          [true, 'In front'],
          [false, 'In the background'],
        ]}
      />
      <Group label="App">
        <button onClick={relaunch}>Cold start</button>
        <button onClick={reinstall}>Reinstall</button>
      </Group>
    </Section>
  );
}
