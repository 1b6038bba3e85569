import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

const CASE_ROUTES: Partial<Record<string, string>> = {
  reportCases: '/admin/reports',
  disputes: '/admin/disputes',
};

/** It renders nothing for a document that has no case screen. */
export function ViewCaseButton({ collection, id }: { collection: string; id: string }): ReactElement | null {
  const route = CASE_ROUTES[collection];
  if (!route) return null;
  return (
    <Button
      label="View case"
      variant="secondary"
      isCompact
      className="grow"
      onPress={() => router.push(`${route}/${id}`)}
    />
  );
}
