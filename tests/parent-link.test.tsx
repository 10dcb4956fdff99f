import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { RefreshControl, Share } from 'react-native';

import type { SeedAccount } from '@/dev/seed/create-account';
import { createExpiredParentCode, createParentCode, linkParent } from '@/dev/seed/parent-links';
import { seedCompletedSessions } from '@/dev/seed/progress';
import { createTestParent, createTestStudent, createUniqueLogin } from '@/dev/seed/test-accounts';
import { formatParentCode } from '@/lib/parent-link/parent-code';

import { pressRadio } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { waitForMail } from './support/printed-mail';
import { renderApp } from './support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText(/^Code d/), code);
  await pressButton('Valider');
}

async function listLinkedStudents({ api }: SeedAccount) {
  return (await api.request('get', '/linked-students')).students;
}

async function createFamily() {
  const [student, parent] = await Promise.all([
    createTestStudent(),
    createTestParent({ display_name: 'Maman' }),
  ]);
  return { student, parent, link: await linkParent(parent, student) };
}

async function openCode() {
  const account = await createTestStudent();
  const code = await createParentCode(account);
  await renderApp({ account, route: '/settings/parents' });
  return code;
}

describe('student', () => {
  test('a generated code links the parent who enters it', async () => {
    const parent = await createTestParent();
    await renderApp({ account: await createTestStudent(), route: '/settings/parents' });
    await pressButton('Créer un code');
    const code = (await screen.findByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)).props.children;

    await parent.api.request('post', '/parent-links/redeem', { body: { code } });

    expect(await screen.findByText('Parent de Plume')).toBeOnTheScreen();
  });

  test('revoking a link ends the parent’s access', async () => {
    const { student, parent } = await createFamily();
    await renderApp({ account: student, route: '/settings/parents' });

    await pressButton('Retirer Maman');
    await pressButton('Retirer l’accès');

    await screen.findByRole('button', { name: 'Créer un code' });
    expect(await listLinkedStudents(parent)).toEqual([]);
  });

  test('the code can be copied', async () => {
    const code = await openCode();

    await pressButton('Copier');

    await screen.findByText('Code copié');
    expect(setStringAsync).toHaveBeenCalledWith(code);
  });

  test('the code can be shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const code = await openCode();

    await pressButton('Partager');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(formatParentCode(code)),
    });
  });

  test('the code can be mailed', async () => {
    const address = `${createUniqueLogin()}@example.org`;
    const code = await openCode();
    await pressButton('E-mail');
    fireEvent.changeText(screen.getByLabelText('E-mail de ton parent'), address);

    await pressButton('Envoyer');

    expect(await waitForMail(address)).toContain(code);
  });
});

describe('parent', () => {
  test('a code in lower case with spaces shows the child’s progress by subject', async () => {
    const student = await createTestStudent({ subjects: ['Mathématiques'] });
    await seedCompletedSessions(student, '2024-01-10', [2]);
    await renderApp({ account: await createTestParent(), route: '/parent' });

    await submitCode(` ${formatParentCode(await createParentCode(student)).toLowerCase()} `);

    expect(await screen.findByText('2 révisions faites')).toBeOnTheScreen();
    expect(screen.getByText('Pas encore de quiz')).toBeOnTheScreen();
  });

  test('an expired code is refused', async () => {
    const code = await createExpiredParentCode(await createTestStudent());
    await renderApp({ account: await createTestParent(), route: '/parent' });

    await submitCode(code);

    expect(await screen.findByText('Code invalide ou expiré')).toBeOnTheScreen();
  });

  test('a child who revoked the link disappears on refresh', async () => {
    const { student, parent, link } = await createFamily();
    await renderApp({ account: parent, route: '/parent' });
    await screen.findByText('Plume');
    await student.api.request('delete', '/parent-links/{id}', { path: { id: link.link_id } });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Suivez ses révisions')).toBeOnTheScreen();
    expect(screen.queryByText('Plume')).toBeNull();
  });

  test('unlinking one of two children keeps the other', async () => {
    const { parent } = await createFamily();
    await linkParent(parent, await createTestStudent({ display_name: 'Pixel' }));
    await renderApp({ account: parent, route: '/parent' });
    await pressRadio('Pixel');

    await pressButton('Ne plus suivre Pixel');
    await pressButton(/^Ne plus suivre$/);

    await waitFor(() => expect(screen.queryByText('Pixel')).toBeNull());
    expect(await listLinkedStudents(parent)).toMatchObject([
      { student: { display_name: 'Plume' } },
    ]);
  });
});
