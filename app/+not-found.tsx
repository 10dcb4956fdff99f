import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAuthState } from '@/contexts/auth-context';

const HOME_ROUTES = { student: '/', parent: '/parent', moderator: '/moderation' };

/** An unknown link opens the home screen. */
export default function NotFoundRoute(): ReactElement {
  const state = useAuthState();
  return <Redirect href={state.status === 'signedIn' ? HOME_ROUTES[state.role] : '/welcome'} />;
}
