import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HELP_ARTICLES } from '@/components/account/help/articleList';
import { IconList } from '@/components/account/IconList';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { Screen, Section } from '@/components/ui';

export default function HelpArticleRoute(): ReactElement {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const article = HELP_ARTICLES.find((candidate) => candidate.topic === topic);
  if (!article) return <Redirect href="/help" />;
  return (
    <Screen>
      <ScreenIntro title={article.title} message={article.summary} />
      {article.sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <IconList items={items} />
        </Section>
      ))}
    </Screen>
  );
}
