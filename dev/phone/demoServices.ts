// The phone's services, with the preview's accounts and AI stand-in behind them.
import { LINNET_PREVIEW } from '@env';
import { v4 as randomUuid } from 'uuid';
import * as real from '../../src/bootstrap/phoneServices';
import { createAiClient } from '../../src/services/ai';
import { streamingHttp } from '../../src/services/ai/http';
import { createKeychain } from '../../src/services/device/keychain';
import type { Services } from '../../src/services/Services';
import { isForStandIn, toStandIn } from '../aiRouting';
import { createBridgeClient, fileOriginOf } from '../bridgeClient';
import { withRemoteFiles } from './demoFiles';

const DEVICE_KEY = 'demo.device';

export function createPhoneServices(host = LINNET_PREVIEW): Services {
  const services = real.createPhoneServices();
  const deviceId = services.preferences.getString(DEVICE_KEY) ?? randomUuid();
  services.preferences.set(DEVICE_KEY, deviceId);
  // Apart from the real entries, so leaving a demo account cannot erase a real one's key.
  const secrets = createKeychain('linnet.demo');
  return {
    ...services,
    ...withRemoteFiles(services, fileOriginOf({ host, deviceId })),
    ai: createAiClient(secrets, (request, listener) =>
      streamingHttp(
        isForStandIn(request, 'auto') ? toStandIn(request, host) : request,
        listener,
      ),
    ),
    network: createBridgeClient({ host, deviceId }, secrets, services.device),
  };
}
