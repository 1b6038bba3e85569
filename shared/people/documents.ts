/** The id is `${ownerId}_${blockedId}`. */
export interface Block {
  id: string;
  ownerId: string;
  blockedId: string;
  createdAt: number;
}

export interface PeopleCollections {
  blocks: Block;
}
