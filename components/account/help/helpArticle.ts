import type { IconListItem } from '@/components/account/IconList';
import type { IconName } from '@/components/ui';

export interface HelpArticle {
  /** The route parameter. */
  topic: string;
  icon: IconName;
  title: string;
  summary: string;
  sections: { title: string; items: IconListItem[] }[];
}
