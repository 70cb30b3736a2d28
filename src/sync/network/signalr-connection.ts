import { HttpTransportType, HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import type { CreateHubConnection } from '../types';

export const createSignalRConnection: CreateHubConnection = (url, getAccessToken) =>
  new HubConnectionBuilder()
    .withUrl(url, {
      accessTokenFactory: getAccessToken,
      skipNegotiation: true,
      transport: HttpTransportType.WebSockets,
    })
    .configureLogging(LogLevel.None)
    .build();
