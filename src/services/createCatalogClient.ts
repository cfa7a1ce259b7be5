import { z } from 'zod';

import { type CatalogFile, catalogFileSchema } from '../domain/catalog/catalogSchema';
import type { CatalogClient } from './CatalogClient';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;

const versionFileSchema = z.object({ catalogVersion: catalogFileSchema.shape.catalogVersion });

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal, headers: { 'Cache-Control': 'no-cache' } });
  if (!response.ok) {
    throw new Error(`${url} returned status ${String(response.status)}`);
  }
  if (Number(response.headers.get('Content-Length')) > MAX_RESPONSE_BYTES) {
    throw new Error(`Content-Length of ${url} exceeds MAX_RESPONSE_BYTES`);
  }
  // A chunked or compressed response declares no usable size, and React Native's fetch has no
  // body stream, so the body is measured once it has arrived.
  const bodyBytes = (await response.clone().blob()).size;
  if (bodyBytes > MAX_RESPONSE_BYTES) {
    throw new Error(`Body of ${url} exceeds MAX_RESPONSE_BYTES`);
  }
  return response.json();
}

async function downloadNewerCatalog(
  baseUrl: string,
  currentVersion: number,
  signal: AbortSignal,
): Promise<CatalogFile | null> {
  const directoryUrl = baseUrl.replace(/\/$/, '');
  const versionFile = versionFileSchema.parse(
    await fetchJson(`${directoryUrl}/version.json`, signal),
  );
  if (versionFile.catalogVersion <= currentVersion) {
    return null;
  }
  const catalog = catalogFileSchema.parse(await fetchJson(`${directoryUrl}/catalog.json`, signal));
  return catalog.catalogVersion > currentVersion ? catalog : null;
}

/**
 * Fetches `<baseUrl>/version.json`, then `<baseUrl>/catalog.json` if its version is newer. One
 * timeout covers both requests and their bodies. A null `baseUrl` makes no request.
 */
export function createCatalogClient(baseUrl: string | null): CatalogClient {
  return {
    async fetchNewerCatalog(currentVersion) {
      if (baseUrl === null) {
        return null;
      }
      const abortController = new AbortController();
      const timeoutId = setTimeout(() => {
        abortController.abort();
      }, TIMEOUT_MS);
      try {
        return await downloadNewerCatalog(baseUrl, currentVersion, abortController.signal);
      } catch {
        return null;
      } finally {
        clearTimeout(timeoutId);
        // Releases the connection of a response whose body was not read.
        abortController.abort();
      }
    },
  };
}
