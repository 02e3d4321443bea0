import { useEffect, useState } from 'react';
import { Action, Choice, Group, Section } from './parts';
import { callStandIn, useStandIn } from './stand-in';

export function Line() {
  const { link, contract, act } = useStandIn();
  const [speedLink, setSpeedLink] = useState({});
  const setSpeed = changes =>
    callStandIn('setSpeedLink', changes).then(setSpeedLink);
  useEffect(() => {
    setSpeed({});
  }, []);

  return (
    <Section title="Line and router">
      <Choice
        label="The line (a change pushes after 2 minutes)"
        disabled={!link}
        options={[
          [true, 'Up'],
          [false, 'Dropped'],
        ]}
        value={contract?.line.online}
        onChoose={(online, label) => act(label, 'setLine', { online })}
      />
      <Choice
        label="The router"
        disabled={!link}
        options={[
          [true, 'Answers'],
          [false, 'Silent'],
        ]}
        value={contract?.routerAnswers}
        onChoose={(answers, label) => act(label, 'setRouter', { answers })}
      />
      <Choice
        label="Speed test link, in Mbps"
        options={[10, 120, 300, 600].map(mbps => [mbps, String(mbps)])}
        value={speedLink.downMbps}
        onChoose={downMbps => setSpeed({ downMbps, upMbps: downMbps / 2 })}
      />
      <Choice
        label="Speed test server"
        options={[
          ['none', 'Working'],
          ['down', 'Failing'],
          ['short', 'Sends too little'],
        ]}
        value={speedLink.fault}
        onChoose={fault => setSpeed({ fault })}
      />
      <Group label="After an outage">
        <Action label="Issue a declaration" name="issueDeclaration" />
      </Group>
    </Section>
  );
}
