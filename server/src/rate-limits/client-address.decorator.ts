import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** One IPv6 client controls a whole /64 network, which is four 16-bit groups. */
const IPV6_NETWORK_GROUP_COUNT = 4;

/** Identifies an anonymous client for rate limits: by IPv4 address or IPv6 network. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')
    : address.toString();
}

export const ClientAddress = createParamDecorator((_data: unknown, context) =>
  getClientAddress(context.switchToHttp().getRequest<Request>()),
);
