import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from './subscription';

/** Host name (lower case, no port, no IPv6 brackets) to the base64 SHA-256 of its leaf SPKI. */
export type PinsByHost = Readonly<Record<string, string>>;

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called at most once, also for a failed handshake, and never after the caller closed. */
  onClose(): void;
}

export interface PinnedTransport {
  /**
   * Replaces the whole pin set. Once it resolves, a new request reaches a host only over a
   * connection whose leaf key has that host's pin, pooled connections included.
   */
  setPins(pins: PinsByHost): Promise<void>;
  /**
   * Sends `url`, `method`, `headers` and the string `data` unchanged, once, without redirects.
   * Honours `signal`, calls `onDownloadProgress` as body bytes arrive, and resolves with the
   * body as text for every status. Rejects with `PinMismatchError` when the leaf key is not
   * the pinned one, and with any other error for a network failure.
   */
  httpAdapter: AxiosAdapter;
  /** Opens a pinned `wss` socket. The returned function closes it, also while it connects. */
  openSocket(
    url: string,
    headers: Readonly<Record<string, string>>,
    handlers: SocketHandlers,
  ): Unsubscribe;
}

export type TcpFailure =
  'refused' | 'noRoute' | 'unknownHost' | 'timeout' | 'other';

export interface TcpTarget {
  /** Host name or bare IP address; IPv6 has no brackets and may have a zone. */
  host: string;
  port: number;
  connectTimeoutMs: number;
}

export interface TcpHandlers {
  onConnect(): void;
  onData?(bytes: Uint8Array): void;
  /** Called at most once, never after `close()`. `failure` is null for an orderly close. */
  onClose(failure: TcpFailure | null): void;
}

export interface TcpConnection {
  write(bytes: Uint8Array): void;
  close(): void;
}

export interface TcpAdapter {
  /** Never calls a handler synchronously. */
  connect(target: TcpTarget, handlers: TcpHandlers): TcpConnection;
}

export type NetworkTransport =
  'wifi' | 'cellular' | 'ethernet' | 'vpn' | 'other';

/** One non-loopback address of an interface that is up. */
export interface InterfaceAddress {
  name: string;
  /** IPv4 or IPv6, without a zone. */
  address: string;
  prefixLength: number;
  /** Only Android reports `vpn`; an iOS tunnel is `other` and is named `utun*`. */
  transport: NetworkTransport;
}

export interface NetworkSnapshot {
  /** Transport of the default route. */
  transport: NetworkTransport | 'none';
  /** As the system reports it, so possibly `<unknown ssid>`. */
  wifiName: string | null;
  interfaces: InterfaceAddress[];
}

export interface NetworkAdapter {
  readSnapshot(): Promise<NetworkSnapshot>;
  /** Fires after each network change, and not for the state at subscription. */
  subscribe(onChange: () => void): Unsubscribe;
}

export interface ResolvedService {
  /** The whole DNS-SD instance name, dots included. */
  name: string;
  host: string;
  port: number;
  addresses: string[];
  txt: Readonly<Record<string, string>>;
}

export interface BrowseHandlers {
  onService(service: ResolvedService): void;
  onError(reason: 'denied' | 'failed'): void;
}

export interface DiscoveryAdapter {
  /** Browses one DNS-SD type, such as `_ssh._tcp`, until the returned function is called. */
  browse(serviceType: string, handlers: BrowseHandlers): Unsubscribe;
}
