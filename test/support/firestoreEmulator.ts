import { host, ports } from '@/dev/stack/addresses';

async function sendRequest(path: string, init: RequestInit) {
  const url = `http://${host}:${ports.firestore}/${path}`;
  // The emulator's documented administrator token.
  const response = await fetch(url, { ...init, headers: { Authorization: 'Bearer owner' } });
  if (!response.ok) throw new Error(`${init.method} ${url} returned HTTP ${response.status}`);
  return (await response.json()) as unknown;
}

function getDocumentsPath(projectId: string) {
  return `projects/${projectId}/databases/(default)/documents`;
}

export async function clearEmulatorProject(projectId: string) {
  await sendRequest(`emulator/v1/${getDocumentsPath(projectId)}`, { method: 'DELETE' });
}

/** Returns the update time of every document in a project, by path. */
export async function readEmulatorVersions(projectId: string) {
  const documentsPath = getDocumentsPath(projectId);
  const structuredQuery = {
    from: [{ allDescendants: true }],
    select: { fields: [{ fieldPath: '__name__' }] },
  };
  const rows = (await sendRequest(`v1/${documentsPath}:runQuery`, {
    method: 'POST',
    body: JSON.stringify({ structuredQuery }),
  })) as { document?: { name: string; updateTime: string } }[];
  const documents = rows.flatMap(({ document }) => document ?? []);
  return new Map(documents.map(({ name, updateTime }) => [name.slice(documentsPath.length + 1), updateTime]));
}
