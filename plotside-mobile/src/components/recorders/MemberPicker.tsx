import type { Member } from '@plotside/core';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { recorderStrings } from '../../constants/strings/recorders';
import { useOrganisation } from '../../hooks/useServices';
import { normaliseSearchText } from '../../utils/search';
import { EmptyDownloadView } from '../sync/EmptyDownloadView';
import { ListRow } from '../ui/ListRow';
import { MessageView } from '../ui/MessageView';
import { RowList } from '../ui/RowList';
import { TextField } from '../ui/TextField';
import { InitialsCircle } from './InitialsCircle';

const MIN_SEARCHABLE_COUNT = 9;

export function MemberPicker({ onSelect }: { onSelect(member: Member): void }): ReactElement {
  const members = useStore(useOrganisation().recorders.store, (state) => state.availableMembers);
  const [searchText, setSearchText] = useState('');
  const normalisedText = normaliseSearchText(searchText);
  return (
    <RowList
      items={members.filter((member) =>
        normaliseSearchText(member.displayName).includes(normalisedText),
      )}
      getKey={(member) => member.id}
      header={
        members.length >= MIN_SEARCHABLE_COUNT && (
          <TextField
            label={recorderStrings.searchMembers}
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
          />
        )
      }
      empty={
        members.length > 0 ? (
          <MessageView
            icon={SearchX}
            title={recorderStrings.noMatchTitle}
            reason={recorderStrings.noMatchReason}
          />
        ) : (
          <EmptyDownloadView
            icon={Users}
            title={recorderStrings.noMembersTitle}
            reason={recorderStrings.noMembersReason}
          />
        )
      }
      renderRow={(member) => (
        <ListRow
          leading={<InitialsCircle name={member.displayName} />}
          title={member.displayName}
          onPress={() => onSelect(member)}
        />
      )}
    />
  );
}
