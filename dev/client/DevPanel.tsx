import { collections, DURATIONS_MS, formatContact, formatPhoneNumber, type EpochMs } from '@bulbit/domain';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import {
  Button,
  Chip,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Text,
} from '../../app/src/components/ui';
import { formatDateTime } from '../../app/src/lib/format';
import type { CodeMessage } from '../../functions/src/auth/codeSender';
import type { RecordedPush } from '../fakes/pushSender';
import { TEST_LOGINS } from '../seed/testLogins';
import type { DevClient } from './devClient';
import type { NetworkMode } from './networkFaults';

const SHOWN_COUNT = 5;

const NETWORK_MODES: NetworkMode[] = ['online', 'offline', 'stalled', 'failing', 'losing_replies'];

const CLOCK_STEPS = {
  '+1 min': DURATIONS_MS.codeResendDelay,
  '+30 min': DURATIONS_MS.paymentWindow,
  '+24 h': DURATIONS_MS.autoApprovalReminder,
  '+72 h': DURATIONS_MS.autoApproval,
  '+7 days': DURATIONS_MS.requestLifetime,
};

interface BackendState {
  codes: CodeMessage[];
  pushes: RecordedPush[];
  time: EpochMs;
}

interface DevPanelProps {
  client: DevClient;
  networkMode: NetworkMode;
  onChangeNetworkMode: (mode: NetworkMode) => Promise<void>;
  onClose: () => void;
}

async function readBackendState({ controls }: DevClient): Promise<BackendState> {
  const [codes, pushes, time] = await Promise.all([
    controls.listCodes(),
    controls.listPushes(),
    controls.getTime(),
  ]);
  return { codes: codes.slice(-SHOWN_COUNT).reverse(), pushes: pushes.slice(-SHOWN_COUNT).reverse(), time };
}

async function switchAccount(client: DevClient, phone: string): Promise<void> {
  const [user] = await client.controls.list({
    collection: collections.users,
    where: [['phone', '==', phone]],
  });
  if (!user)
    throw new Error(`No user has phone=${phone}. Restart \`npm run dev\` to seed the test logins again.`);
  await client.signInAs(user.id);
}

async function advanceClock(client: DevClient, durationMs: number): Promise<void> {
  await client.controls.advanceClock(durationMs);
  await client.syncClock();
  await client.controls.runSweeps();
}

function ChipSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="secondaryStrong" color="textSecondary">
        {title}
      </Text>
      <Row wrap>{children}</Row>
    </Column>
  );
}

export function DevPanel({ client, networkMode, onChangeNetworkMode, onClose }: DevPanelProps): ReactElement {
  const [state, setState] = useState<BackendState | null>(null);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => void readBackendState(client).then(setState, setError), [client]);

  function runCommand(command: Promise<unknown>): void {
    setError(null);
    command.then(() => readBackendState(client)).then(setState, setError);
  }

  return (
    <>
      <Row>
        <Text grow role="heading" variant="heading">
          Dev menu
        </Text>
        <IconButton icon="x" label="Close the dev menu" onPress={onClose} />
      </Row>
      {error !== null && <Notice tone="danger" text={String(error)} />}

      <ListGroup title="Delivered codes, newest first">
        {state?.codes.map(({ code, contact }, index) => (
          <ListRow key={index} title={code} value={formatContact(contact)} />
        ))}
        {!state?.codes.length && <ListRow title="None yet" />}
      </ListGroup>

      <ListGroup title="Switch account">
        {Object.values(TEST_LOGINS).map(({ label, name, phone }) => (
          <ListRow
            key={phone}
            title={label}
            description={`${name} · ${formatPhoneNumber(phone)}`}
            onPress={() => runCommand(switchAccount(client, phone).then(onClose))}
          />
        ))}
      </ListGroup>

      <ChipSection title={`Clock${state ? `: ${formatDateTime(state.time)} in Seoul` : ''}`}>
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <Chip key={label} label={label} onPress={() => runCommand(advanceClock(client, durationMs))} />
        ))}
        <Button
          size="small"
          variant="outline"
          label="Run the sweeps"
          onPress={() => runCommand(client.controls.runSweeps())}
        />
      </ChipSection>

      <ChipSection title="Network">
        {NETWORK_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={mode}
            isSelected={mode === networkMode}
            onPress={() => runCommand(onChangeNetworkMode(mode))}
          />
        ))}
      </ChipSection>

      <ListGroup title="Recorded pushes, newest first">
        {state?.pushes.map(({ title, reference }, index) => (
          <ListRow key={index} title={title} description={`${reference.event} to ${reference.user_id}`} />
        ))}
        {!state?.pushes.length && <ListRow title="None yet" />}
      </ListGroup>
    </>
  );
}
