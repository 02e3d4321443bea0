import { createRoot } from 'react-dom/client';
import { AgentDesk } from './AgentDesk';
import { Billing } from './Billing';
import { Failures } from './Failures';
import { Line } from './Line';
import { Logins } from './Logins';
import { Notifications } from './Notifications';
import { Phone } from './Phone';
import { Service } from './Service';
import { StandInContext, useStandInState } from './stand-in';

function Panel() {
  const standIn = useStandInState();
  const { link, outcome } = standIn;
  return (
    <StandInContext value={standIn}>
      <header>
        <h1>Lampejo control panel</h1>
        <p>
          {link
            ? `Acting on contract ${link.contractId} at ${link.provider.name}.`
            : 'Sign in to act on a contract.'}{' '}
          <strong role="status">{outcome}</strong>
        </p>
      </header>
      <div className="sections">
        <Logins />
        <Phone />
        <Failures />
        <Notifications />
        <Billing />
        <Service />
        <AgentDesk />
        <Line />
      </div>
    </StandInContext>
  );
}

createRoot(document.getElementById('panel')).render(<Panel />);
