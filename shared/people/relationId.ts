/** Returns the id of the follow or the block that `sourceId` holds on `targetId`. */
export function getRelationId(sourceId: string, targetId: string): string {
  return `${sourceId}_${targetId}`;
}
