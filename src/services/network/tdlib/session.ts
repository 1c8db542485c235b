// Keeps a TDLib client running: a closed one answers nothing, so signing out needs a new one.
import type * as Td from 'tdlib-types';
import { ALERTED_CHATS_MAX } from '../../../config/limits';
import type { Connectivity } from '../../../types/device';
import type { NetworkEvent } from '../../../types/networkEvent';
import { FailureError, failureOf } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import type { SessionClient } from '../NetworkClient';
import type { TdTransport } from '../transport';
import { wasCacheDiscarded } from './cacheMark';
import { connect, type Connection, type Request } from './connection';
import {
  blameDatabase,
  eraseDatabase,
  prepareDatabase,
  type Database,
} from './database';
import { toEvent } from './toEvent';

export interface TdlibSettings extends Database {
  transport: TdTransport;
  apiId: number;
  apiHash: string;
  deviceModel: string;
  languageTag: string;
  appVersion: string;
}

const NETWORK_TYPES: Record<Connectivity, Td.NetworkType$Input> = {
  none: { _: 'networkTypeNone' },
  wifi: { _: 'networkTypeWiFi' },
  mobile: { _: 'networkTypeMobile' },
  other: { _: 'networkTypeOther' },
};

export function createSession(settings: TdlibSettings) {
  let connection: Connection | undefined;
  let emit: (events: NetworkEvent[]) => void = ignore;
  let connectivity: Connectivity = 'other';
  let isForeground = false;

  const request: Request = (query, asEvent) =>
    connection?.request(query, asEvent) ??
    Promise.reject(new FailureError({ reason: 'libraryStopped' }));

  // A client that refuses these is closing, and the next one is told again.
  function reportConnectivity() {
    request({ _: 'setNetworkType', type: NETWORK_TYPES[connectivity] }).catch(
      ignore,
    );
  }
  function reportPresence() {
    const value = { _: 'optionValueBoolean', value: isForeground } as const;
    request({ _: 'setOption', name: 'online', value }).catch(ignore);
  }
  function requestAlerts() {
    request({
      _: 'setOption',
      name: 'notification_group_count_max',
      value: { _: 'optionValueInteger', value: String(ALERTED_CHATS_MAX) },
    }).catch(ignore);
  }

  function stop(error: unknown) {
    connection?.end();
    emit([
      { type: 'accountClosed' },
      {
        type: 'authStep',
        step: { name: 'stopped', failure: failureOf(error) },
      },
    ]);
  }

  async function openDatabase(client: Connection, isAfresh: boolean) {
    if (isAfresh) await eraseDatabase(settings);
    const { key, path } = await prepareDatabase(settings);
    await client
      .request({
        _: 'setTdlibParameters',
        database_directory: path,
        database_encryption_key: key,
        use_file_database: true,
        use_chat_info_database: true,
        use_message_database: true,
        use_secret_chats: true,
        api_id: settings.apiId,
        api_hash: settings.apiHash,
        system_language_code: settings.languageTag,
        device_model: settings.deviceModel,
        application_version: settings.appVersion,
      })
      .catch(blameDatabase);
  }

  function checkCache(client: Connection) {
    wasCacheDiscarded(client.request).then(
      isLost => isLost && emit([{ type: 'cacheDiscarded' }]),
      ignore,
    );
  }

  function open(isAfresh: boolean) {
    let isErasing = false;
    const client = connect(settings.transport, {
      translate: toEvent,
      onLost: stop,
      onEvents(events) {
        emit(events);
        for (const event of events) {
          isErasing ||=
            event.type === 'authStep' && event.step.name === 'signingOut';
          if (event.type === 'ownId') checkCache(client);
          if (event.type === 'accountClosed') open(isErasing);
        }
      },
    });
    connection?.end();
    connection = client;
    requestAlerts();
    reportConnectivity();
    reportPresence();
    openDatabase(client, isAfresh).catch(
      error => client.hasEnded() || stop(error),
    );
  }

  const session: SessionClient = {
    start(onEvents, { isAfresh = false } = {}) {
      emit = onEvents;
      emit([{ type: 'authStep', step: { name: 'starting' } }]);
      open(isAfresh);
    },
    setConnectivity(next) {
      connectivity = next;
      reportConnectivity();
    },
    setForeground(next) {
      isForeground = next;
      reportPresence();
    },
  };
  return { session, request };
}
