import { useState } from 'react';

import { useCollection } from '@/hooks/sync/use-collection';
import { profileCollection, type Profile } from '@/lib/account/profile-collection';

/** Returns the signed-in profile, with its unsent edits applied. */
export function useProfile(): Profile {
  const { data } = useCollection(profileCollection);
  // Sign-out clears the cache while the closing screens may render once more.
  const [firstProfile] = useState(data);
  const profile = data ?? firstProfile;
  if (profile === undefined) throw new Error('the signed-in account has no cached profile');
  return profile;
}
