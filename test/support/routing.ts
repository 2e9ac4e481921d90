import ipaddr from 'ipaddr.js';
import type { TcpFailure } from '../../src/types';

export interface Endpoint {
  host: string;
  port: number;
}

/** The endpoint to dial instead, or the failure to report without dialling or a DNS lookup. */
export type Route = Endpoint | Exclude<TcpFailure, 'other'>;

export type RouteResolver = (endpoint: Endpoint) => Route;

export interface RoutingOptions {
  /** Maps fixture addresses to loopback listeners. The default passes every endpoint through. */
  resolveRoute?: RouteResolver;
  /** Allows traffic beyond loopback. Use it only inside a private network namespace. */
  allowNonLoopback?: boolean;
}

export function isLoopbackHost(host: string): boolean {
  const isAddress =
    ipaddr.IPv4.isValidFourPartDecimal(host) || ipaddr.IPv6.isValid(host);
  return isAddress
    ? ipaddr.parse(host).range() === 'loopback'
    : host.toLowerCase() === 'localhost';
}

export function getUrlHost(url: string): string {
  return new URL(url).hostname.replace(/^\[|\]$/g, '');
}

/** Applies the loopback restriction after `options.resolveRoute`, so no mapping can lift it. */
export function selectRoute(
  endpoint: Endpoint,
  options: RoutingOptions,
): Route {
  const route = options.resolveRoute?.(endpoint) ?? endpoint;
  if (typeof route === 'string') {
    return route;
  }
  if (options.allowNonLoopback || isLoopbackHost(route.host)) {
    return { host: route.host, port: route.port };
  }
  return ipaddr.isValid(route.host) ? 'noRoute' : 'unknownHost';
}
