import * as ipaddr from 'ipaddr.js';

const PRIVATE_IP_RANGES = ['loopback', 'private', 'uniqueLocal'];

/** `insecure` is an `http://` address outside loopback and private networks. */
type ServerAddressResult =
  { status: 'valid'; serverUrl: string } | { status: 'invalid' | 'insecure' };

/** Expo replaces React Native's partial `URL` with a WHATWG one that lacks only Punycode. */
function parseAsciiUrl(text: string): URL | null {
  if (/[^!-~]/.test(text)) return null;
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function isPrivateHost(hostname: string): boolean {
  const unbracketedHost = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(unbracketedHost)
    ? PRIVATE_IP_RANGES.includes(ipaddr.process(unbracketedHost).range())
    : hostname === 'localhost' || hostname.endsWith('.local');
}

/** False for a single word, which is more often a mistyped scheme than a host. */
function isQualifiedHost(hostname: string): boolean {
  return (
    hostname === 'localhost' || hostname.startsWith('[') || /^[\w-]+(\.[\w-]+)+$/.test(hostname)
  );
}

/**
 * Normalizes a typed address to a base URL without a trailing slash, query or fragment.
 * Without a scheme, a private host gets `http` and any other host `https`.
 */
export function parseServerAddress(text: string): ServerAddressResult {
  const address = text.trim();
  const hasScheme = /^https?:\/\//i.test(address);
  const url = parseAsciiUrl(hasScheme ? address : `https://${address}`);
  if (!url || url.username || url.password || !isQualifiedHost(url.hostname)) {
    return { status: 'invalid' };
  }

  const isPrivate = isPrivateHost(url.hostname);
  if (isPrivate && !hasScheme) return parseServerAddress(`http://${address}`);
  if (!isPrivate && url.protocol === 'http:') return { status: 'insecure' };
  return { status: 'valid', serverUrl: url.origin + url.pathname.replace(/\/+$/, '') };
}
