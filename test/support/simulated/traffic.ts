import type {
  PinnedTransport,
  TcpAdapter,
  TcpTarget,
} from '../../../src/types';

interface RecordedRequest {
  method: string;
  url: string;
  body: string | null;
}

/** Wraps the adapters to log every attempt, whether or not it connects. */
export function recordTraffic(
  innerTransport: PinnedTransport,
  innerTcp: TcpAdapter,
) {
  let requests: RecordedRequest[] = [];
  let socketUrls: string[] = [];
  let tcpTargets: TcpTarget[] = [];

  const transport: PinnedTransport = {
    setPins: innerTransport.setPins,
    httpAdapter(config) {
      const { method = 'GET', url = '', data = null } = config;
      requests.push({ method: method.toUpperCase(), url, body: data });
      return innerTransport.httpAdapter(config);
    },
    openSocket(url, headers, handlers) {
      socketUrls.push(url);
      return innerTransport.openSocket(url, headers, handlers);
    },
  };

  const tcp: TcpAdapter = {
    connect(target, handlers) {
      tcpTargets.push(target);
      return innerTcp.connect(target, handlers);
    },
  };

  const controls = {
    listRequests: () => [...requests],
    listSocketUrls: () => [...socketUrls],
    listTcpTargets: () => [...tcpTargets],
    clearLog() {
      requests = [];
      socketUrls = [];
      tcpTargets = [];
    },
  };

  return { transport, tcp, controls };
}
