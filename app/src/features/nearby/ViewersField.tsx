import type { Rule } from '@friends/core/nearby/rows';
import { closeFriendsOf } from '@friends/core/nearby/views';
import { type ReactNode, useState } from 'react';
import { useLive } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { PeoplePicker } from '../../ui/PeoplePicker';
import { SwitchRow } from '../../ui/SwitchRow';
import { AudiencePicker } from '../friends/AudiencePicker';

interface ViewersFieldProps {
  label: string;
  value: Rule['viewers'];
  onChange: (viewers: Rule['viewers']) => void;
}

/** All close friends, some of them, or nobody. */
export function ViewersField({ label, value, onChange }: ViewersFieldProps): ReactNode {
  const closeFriends = useLive(({ view, personId }) => closeFriendsOf(view, personId), []);
  const [isOpen, setIsOpen] = useState(value?.length !== 0);
  return (
    <>
      <AudiencePicker
        label={label}
        among={['closeFriends', 'nobody']}
        value={isOpen ? 'closeFriends' : 'nobody'}
        onChange={(audience) => {
          setIsOpen(audience !== 'nobody');
          if (audience === 'nobody') onChange([]);
          else if (!isOpen) onChange(null);
        }}
      />
      {isOpen && closeFriends.length > 0 && (
        <>
          <Card>
            <SwitchRow
              title="Only some of them"
              isOn={value !== null}
              onChange={(isOn) => onChange(isOn ? [] : null)}
            />
          </Card>
          {value && (
            <PeoplePicker label="Which ones" people={closeFriends} picked={value} onChange={onChange} />
          )}
        </>
      )}
    </>
  );
}
