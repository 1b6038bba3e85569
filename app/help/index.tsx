import type { ReactElement } from 'react';

import { HELP_ARTICLES } from '@/components/account/help/articleList';
import { LinkRow } from '@/components/account/LinkRow';
import { composeEmail, openLegalPage } from '@/components/account/operatorLinks';
import { ListRow, RowGroup, Screen } from '@/components/ui';
import { useDependencies } from '@/contexts/DependenciesContext';

const CREDITS =
  'City data adapted from GeoNames (geonames.org), under CC BY 4.0. Cormorant Garamond and DM Sans are under the SIL Open Font License.';

export default function HelpRoute(): ReactElement {
  const { contactEmail, termsUrl, privacyPolicyUrl } = useDependencies().settings;
  return (
    <Screen title="Help">
      <RowGroup title="Guides">
        {HELP_ARTICLES.map(({ topic, icon, title, summary }) => (
          <LinkRow key={topic} href={`/help/${topic}`} icon={icon} title={title} subtitle={summary} />
        ))}
      </RowGroup>
      <RowGroup title="About Valisa" footnote={CREDITS}>
        <ListRow
          icon="mail-outline"
          title="Contact us"
          subtitle={contactEmail}
          onPress={() => composeEmail(contactEmail)}
        />
        <ListRow icon="document-text-outline" title="Terms" onPress={() => openLegalPage(termsUrl)} />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy policy"
          onPress={() => openLegalPage(privacyPolicyUrl)}
        />
      </RowGroup>
    </Screen>
  );
}
