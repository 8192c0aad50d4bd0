import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';

import { GRANTED_PERMISSIONS } from '../device/deviceState';
import { updateDeviceState } from '../device/deviceStore';
import { Card } from './Card';

const POLL_INTERVAL_MS = 2000;

interface TestLogin {
  email: string;
  handle: string;
  displayName: string;
  role: string;
}

interface SentEmail {
  to: string;
  text: string;
}

async function fetchItems<Item>(url: string): Promise<Item[]> {
  return (await axios.get<{ items: Item[] }>(url)).data.items;
}

export function AccountsCard({
  apiUrl,
  onAccountChange,
}: {
  apiUrl: string;
  onAccountChange: () => void;
}) {
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => fetchItems<TestLogin>(`${apiUrl}/dev/logins`),
    // The server may still be migrating and seeding.
    retry: true,
    retryDelay: POLL_INTERVAL_MS,
  });
  const emails = useQuery({
    queryKey: ['emails'],
    queryFn: () => fetchItems<SentEmail>(`${apiUrl}/dev/emails`),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const signIn = useMutation({
    mutationFn: (email: string) =>
      axios.post<{ token: string }>(`${apiUrl}/dev/sessions`, { email }),
    onSuccess({ data }) {
      updateDeviceState({
        sessionToken: data.token,
        permissions: GRANTED_PERMISSIONS,
      });
      onAccountChange();
    },
  });
  const latestEmail = emails.data?.[0];

  return (
    <Card title="Test logins">
      {logins.isPending && <p>Waiting for the server to start…</p>}
      <div className="list">
        {logins.data?.map(login => (
          <button
            key={login.email}
            title={login.email}
            onClick={() => signIn.mutate(login.email)}
          >
            <strong>
              {login.displayName} <small>@{login.handle}</small>
            </strong>
            <small>{login.role}</small>
          </button>
        ))}
      </div>
      {signIn.error && (
        <p role="alert">Sign-in failed: {signIn.error.message}</p>
      )}
      <div className="row">
        <span>
          Latest sign-in code
          <p>{latestEmail?.to ?? 'Any email address works'}</p>
        </span>
        <output aria-label="Latest sign-in code">
          {latestEmail?.text.match(/\b\d{6}\b/)?.[0] ?? '······'}
        </output>
      </div>
    </Card>
  );
}
