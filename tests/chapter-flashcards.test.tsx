import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChapter, scheduleCard } from '@/dev/seed/chapters';
import { TRAVEL_LESSON } from '@/dev/seed/lessons';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

/** Before the server's today, so that only the cards scheduled by a test are due. */
const TODAY = '2024-03-11';
const NOW = `${TODAY}T18:00+01:00`;

async function answerCard(answer: 'Je savais' | 'À revoir') {
  await pressButton('Retourner la carte');
  await pressButton(answer);
}

/** Opens the drill of a chapter whose first card is due, in box 2. */
async function openDrill() {
  const student = await createStudentWithChapter();
  const [card] = student.studySet.flashcards;
  await scheduleCard(student.account, card, 2, TODAY);
  const app = await renderApp({
    account: student.account,
    route: `${student.route}/flashcards`,
    now: NOW,
  });
  await screen.findByText('Boîte 2 sur 5');
  const expectCard = (expected: object) =>
    waitFor(async () =>
      expect((await student.fetchStudySet()).flashcards[0]).toMatchObject(expected),
    );
  return { ...student, app, card, expectCard };
}

describe('drill', () => {
  test('acceptance 7: a card in box 2 marked known goes to box 3, due in four days', async () => {
    const { expectCard } = await openDrill();
    await answerCard('Je savais');
    await expectCard({ box: 3, next_due: '2024-03-15' });
  });

  test('the back is not on the screen before the flip', async () => {
    const { card } = await openDrill();
    expect(screen.queryByText(card.back)).toBeNull();
    await pressButton('Retourner la carte');
    expect(screen.getByText(card.back)).toBeOnTheScreen();
  });

  test("the lesson's sentence is set apart from a reference definition", async () => {
    const pages = [
      'Un oligopole réunit quelques vendeurs face à de nombreux acheteurs.',
      'Troc : échange de biens sans monnaie.\nÉpargne : part du revenu qui reste après la consommation.',
    ];
    const { account, route } = await createStudentWithChapter({
      subject: 'SES',
      title: 'Les marchés',
      pages,
    });
    await renderApp({ account, route: `${route}/flashcards` });

    await pressButton('Retourner la carte');

    expect(screen.getByText(/^Dans le cours\s:\s«\sUn oligopole réunit/)).toBeOnTheScreen();
  });

  test('an unknown card comes back, and knowing it then does not move it up', async () => {
    const { expectCard } = await openDrill();
    await answerCard('À revoir');
    await answerCard('Je savais');
    await screen.findByText('À revoir demain');
    await expectCard({ box: 1, next_due: '2024-03-12' });
  });

  test('Undo on the last card restores its box and shows it again', async () => {
    const { expectCard } = await openDrill();
    await answerCard('Je savais');
    await expectCard({ box: 3 });
    await pressButton('Annuler ma réponse');
    await screen.findByText('Boîte 2 sur 5');
    await expectCard({ box: 2, next_due: TODAY, last_answered_on: null });
  });

  test('a drill that ends with the deletion of its last card earns its points', async () => {
    const { account, route, studySet, fetchPoints } = await createStudentWithChapter();
    for (const card of studySet.flashcards.slice(0, 2)) await scheduleCard(account, card, 2, TODAY);
    await renderApp({ account, route: `${route}/flashcards`, now: NOW });
    await answerCard('Je savais');
    await screen.findByText('2/2');
    await pressButton('Modifier');
    await pressButton('Supprimer la carte');
    await waitFor(async () => expect(await fetchPoints()).toBe(5));
  });

  test('"Tout réviser" drills every card, due or not', async () => {
    const { account, route, studySet } = await createStudentWithChapter();
    await renderApp({ account, route: `${route}/flashcards`, now: NOW });
    await pressButton('Tout réviser');
    expect(await screen.findByText(`1/${studySet.flashcards.length}`)).toBeOnTheScreen();
  });

  test('the due cards of every chapter are drilled offline, and each chapter pays once online', async () => {
    const { account, studySet, fetchPoints } = await createStudentWithChapter();
    const other = await createChapter(account, TRAVEL_LESSON);
    await scheduleCard(account, studySet.flashcards[0], 2, TODAY);
    await scheduleCard(account, other.studySet.flashcards[0], 2, TODAY);
    const app = await renderApp({ account, route: '/workshops', now: NOW });
    await screen.findByText('cartes à revoir');

    await app.setOnline(false);
    await pressButton('Réviser');
    await answerCard('Je savais');
    await answerCard('Je savais');
    await screen.findByText('2 cartes sues du premier coup.');
    await app.setOnline(true);

    await waitFor(async () => expect(await fetchPoints()).toBe(10));
  });
});

describe('card list', () => {
  async function openCardList(lesson = { ...TRAVEL_LESSON, pages: [] }) {
    const student = await createStudentWithChapter(lesson);
    await renderApp({ account: student.account, route: `${student.route}/cards` });
    const expectTexts = (expected: unknown) =>
      waitFor(async () => {
        const { flashcards } = await student.fetchStudySet();
        expect(flashcards.map(({ front, back }) => `${front}=${back}`)).toEqual(expected);
      });
    return { ...student, expectTexts };
  }

  test('a card is added only once both sides are written', async () => {
    const { expectTexts } = await openCardList();
    await pressButton('Ajouter une carte');
    fireEvent.changeText(await screen.findByLabelText('Question'), 'dog');
    await pressButton('Ajouter');
    await screen.findByText('Écris la réponse.');
    fireEvent.changeText(screen.getByLabelText('Réponse'), 'chien');
    await pressButton('Ajouter');
    await expectTexts(['dog=chien']);
  });

  test('a pasted list is previewed, then added', async () => {
    const { expectTexts } = await openCardList();
    await pressButton('Coller une liste');
    fireEvent.changeText(
      await screen.findByLabelText('Ta liste'),
      'Animaux\ndog\tchien\n\ncat\tchat',
    );
    await screen.findByText('chien');
    await pressButton('Ajouter 2 cartes');
    await expectTexts(['dog=chien', 'cat=chat']);
  });

  test('an edited card is saved', async () => {
    const { studySet, expectTexts } = await openCardList(TRAVEL_LESSON);
    const [card] = studySet.flashcards;
    fireEvent.press(await screen.findByText(card.front));
    fireEvent.changeText(await screen.findByLabelText('Réponse'), 'corrigé');
    await pressButton('Enregistrer');
    await expectTexts(expect.arrayContaining([`${card.front}=corrigé`]));
  });

  test('a deleted card leaves the list, and Undo brings it back', async () => {
    const [card] = (await openCardList(TRAVEL_LESSON)).studySet.flashcards;
    fireEvent.press(await screen.findByText(card.front));
    await pressButton('Supprimer la carte');
    const undoButton = await screen.findByLabelText('Annuler');
    expect(screen.queryByText(card.front)).toBeNull();
    fireEvent.press(undoButton);
    expect(await screen.findByText(card.front)).toBeOnTheScreen();
  });
});
