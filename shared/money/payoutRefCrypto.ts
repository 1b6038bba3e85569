import { sha256 } from '@noble/hashes/sha2.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createBase58check } from '@scure/base';

import type { ParseResult } from '../text/parseResult';

const SUPPORTED_NETWORKS =
  'Valisa pays stablecoins on Ethereum and other EVM networks (addresses start with 0x) and on TRON (addresses start with T)';

/** A wallet's QR content. A URI with a path or query is not unwrapped: its target can be a token contract. */
const WALLET_URI = /^(?:ethereum|tron):([a-z\d]+)(?:@\d+)?$/i;
const BITCOIN_ADDRESS = /^(?:bitcoin:|bc1|tb1|[13][a-z\d]{25,34}$)/i;
/** The zero address, the 0x…dead burn address and the precompiles, as 40 hexadecimal digits. */
const UNOWNED_ACCOUNT = /^0{36}/;
/** The mainnet version byte, then the 20-byte account. */
const TRON_PAYLOAD = /^41([\da-f]{40})$/;

const base58check = createBase58check(sha256);

function refuseAddress(cause: string): ParseResult<string> {
  return { ok: false, message: `${cause}. ${SUPPORTED_NETWORKS}` };
}

function acceptOwnedAddress(address: string, accountHex: string): ParseResult<string> {
  return UNOWNED_ACCOUNT.test(accountHex)
    ? refuseAddress('Nobody owns this address, so money sent to it is lost')
    : { ok: true, value: address };
}

/** EIP-55: a letter is upper case where the same nibble of the Keccak-256 hash is at least 8. */
function applyChecksumCase(lowerCaseHex: string): string {
  const hash = bytesToHex(keccak_256(utf8ToBytes(lowerCaseHex)));
  return lowerCaseHex.replace(/[a-f]/g, (letter, index: number) =>
    Number.parseInt(hash.charAt(index), 16) >= 8 ? letter.toUpperCase() : letter,
  );
}

function readEvmAddress(address: string): ParseResult<string> {
  const hex = address.slice(2);
  if (!/^[\da-f]{40}$/i.test(hex)) return refuseAddress('After 0x there must be 40 characters, 0–9 and A–F');
  const checksummedHex = applyChecksumCase(hex.toLowerCase());
  const hasChecksum = /[a-f]/.test(hex) && /[A-F]/.test(hex);
  if (hasChecksum && hex !== checksummedHex)
    return refuseAddress('This address has a typo, so copy it again');
  return acceptOwnedAddress(`0x${checksummedHex}`, hex);
}

/** Returns undefined when the alphabet, checksum, version or length is wrong. */
function decodeTronAccount(address: string): string | undefined {
  try {
    return TRON_PAYLOAD.exec(bytesToHex(base58check.decode(address)))?.[1];
  } catch {
    return undefined;
  }
}

function readTronAddress(address: string): ParseResult<string> {
  const accountHex = decodeTronAccount(address);
  if (accountHex === undefined) return refuseAddress('This TRON address has a typo, so copy it again');
  return acceptOwnedAddress(address, accountHex);
}

/** Normalizes an EVM address to its EIP-55 form. A TRON address is case-sensitive and stays unchanged. */
export function readCryptoAddress(text: string): ParseResult<string> {
  const address = text.replace(/\s/g, '').replace(WALLET_URI, '$1');
  if (/^0x/i.test(address)) return readEvmAddress(address);
  // A TRON address can start with "TB1", like an upper-case Bitcoin testnet address, which is longer.
  if (/^T.{29,37}$/.test(address)) return readTronAddress(address);
  if (BITCOIN_ADDRESS.test(address)) return refuseAddress('Bitcoin addresses don’t work here');
  return refuseAddress('Enter your wallet’s address');
}

/** `address` must be a value returned by `readCryptoAddress`. */
export function getAddressFamily(address: string): 'evm' | 'tron' {
  return address.startsWith('0x') ? 'evm' : 'tron';
}
