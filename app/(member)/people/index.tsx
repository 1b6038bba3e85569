import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MemberSearchResults } from '@/components/people/MemberSearchResults';
import { PeopleBrowser } from '@/components/people/PeopleBrowser';
import { IconButton, Screen, SearchField } from '@/components/ui';

export default function PeopleRoute(): ReactElement {
  const [query, setQuery] = useState('');
  const actions = (
    <IconButton
      icon="people-outline"
      label="People you follow"
      onPress={() => router.push('/people/following')}
    />
  );
  return (
    <Screen title="People" body="fixed" actions={actions}>
      <View className="px-4 py-2">
        <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      </View>
      {query.trim() === '' ? (
        <PeopleBrowser />
      ) : (
        <MemberSearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}
