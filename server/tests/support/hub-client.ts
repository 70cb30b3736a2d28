import {
  HttpTransportType,
  HubConnectionBuilder,
  LogLevel,
  type HubConnection,
} from '@microsoft/signalr';
import { onTestFinished } from 'vitest';

export interface HubClient {
  connection: HubConnection;
  /** The names of the received events, in order. */
  events: string[];
  closed: Promise<Error | undefined>;
}

/** Connects the app's SignalR client, joins the store's group, and disconnects after the test. */
export async function connectHubClient(
  serverUrl: string,
  accessToken: string,
  storeId?: string,
): Promise<HubClient> {
  const connection = new HubConnectionBuilder()
    .withUrl(`${serverUrl}/hub`, {
      skipNegotiation: true,
      transport: HttpTransportType.WebSockets,
      accessTokenFactory: () => accessToken,
    })
    .configureLogging(LogLevel.None)
    .build();
  const events: string[] = [];
  for (const name of ['termChanged', 'chainChanged'])
    connection.on(name, () => void events.push(name));
  const closed = new Promise<Error | undefined>((resolve) => connection.onclose(resolve));
  onTestFinished(() => connection.stop());

  await connection.start();
  if (storeId) await connection.invoke('JoinGroup', `store:${storeId}`);
  return { connection, events, closed };
}
