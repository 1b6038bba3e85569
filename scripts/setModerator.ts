/** Grants or removes the moderator role. It authenticates with Application Default Credentials. */
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { parseRoleArguments } from '@/scripts/moderators/parseRoleArguments';
import { setMemberRole } from '@/scripts/moderators/setMemberRole';
import { runScript } from '@/scripts/runScript';

// The credentials are the operator's own, so the lookup must not probe for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION ??= 'none';

void runScript(async () => {
  const { projectId, ...change } = parseRoleArguments(process.argv.slice(2));
  const app = initializeApp({ projectId });
  const isChanged = await setMemberRole({ auth: getAuth(app), firestore: getFirestore(app) }, change);
  console.log(
    `${change.email} ${isChanged ? 'now has' : 'already has'} the role "${change.role}" in ${projectId}.`,
  );
});
