import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FRACTIONS_LESSON } from '@/dev/seed/lessons';
import { createStudentWithChapter } from '@/dev/seed/test-chapters';
import type { QuizQuestion } from '@/lib/chapter/types';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

/** Answers the first `correctCount` questions correctly, and ends on the score. */
async function playQuiz(questions: QuizQuestion[], correctCount: number) {
  for (const [index, { options, correct_index }] of questions.entries()) {
    const optionIndex = (correct_index + Number(index >= correctCount)) % options.length;
    fireEvent.press(await screen.findByLabelText(options[optionIndex]));
    await screen.findByText(index < correctCount ? /^Bonne réponse/ : 'Pas tout à fait');
    fireEvent.press(screen.getByLabelText(/^(Continuer|Voir mon score)$/));
  }
  await screen.findByText('Résultat du quiz');
}

async function openQuiz() {
  const student = await createStudentWithChapter();
  const app = await renderApp({ account: student.account, route: student.route });
  await pressButton('Quiz, 10 questions');
  return { ...student, app, questions: student.studySet.quiz_questions.slice(0, 10) };
}

describe('quiz', () => {
  test('acceptance 8: seven right answers out of ten score 7/10, with explanations, and earn 12 points', async () => {
    const { questions, fetchPoints } = await openQuiz();
    await playQuiz(questions, 7);
    expect(screen.getByText('7/10')).toBeOnTheScreen();
    expect(screen.getAllByText('Dans ton cours')).toHaveLength(10);
    await screen.findByText('+12 points');
    expect(await fetchPoints()).toBe(12);
  });

  test('a quiz finished offline shows its score, and is paid once online', async () => {
    const { app, questions, fetchPoints } = await openQuiz();
    await app.setOnline(false);
    await playQuiz(questions, 10);
    await pressButton('Terminer');
    await screen.findByText(/Dernier score.: 10\/10/);
    await app.setOnline(true);
    await waitFor(async () => expect(await fetchPoints()).toBe(15));
  });

  test('"Refaire mes erreurs" asks the mistakes again and leaves the score alone', async () => {
    const { questions, fetchStudySet } = await openQuiz();
    await playQuiz(questions, 8);
    await pressButton('Refaire mes erreurs');
    await playQuiz(questions.slice(8), 2);
    await pressButton('Terminer');
    await screen.findByText(/Dernier score.: 8\/10/);
    await waitFor(async () =>
      expect((await fetchStudySet()).quiz_attempts[0]).toMatchObject({ score: 2, is_retry: true }),
    );
  });

  test('leaving after an answer asks first', async () => {
    const { app, questions, route } = await openQuiz();
    fireEvent.press(await screen.findByLabelText(questions[0].options[0]));
    await pressButton('Fermer');
    expect(app.getPathname()).toBe(`${route}/quiz`);
    await pressButton('Quitter');
    await waitFor(() => expect(app.getPathname()).toBe(route));
  });

  test('an option wraps in its field, so that a long one can be read', async () => {
    const { account, route } = await createStudentWithChapter();
    await renderApp({ account, route: `${route}/questions` });
    fireEvent.press((await screen.findAllByLabelText('Modifier la question'))[0]);
    expect(await screen.findByLabelText('Réponse A')).toHaveProp('multiline', true);
  });

  test('a wrong question can be corrected', async () => {
    const { account, route, fetchStudySet } = await createStudentWithChapter();
    await renderApp({ account, route: `${route}/questions` });
    fireEvent.press((await screen.findAllByLabelText('Modifier la question'))[0]);
    fireEvent.changeText(await screen.findByLabelText('Réponse D'), 'Autre chose');
    fireEvent.press(screen.getByRole('radio', { name: 'D' }));
    await pressButton('Enregistrer');
    await waitFor(async () => {
      const [{ options, correct_index }] = (await fetchStudySet()).quiz_questions;
      expect(options[correct_index]).toBe('Autre chose');
    });
  });
});

describe('exercises', () => {
  async function openExercises() {
    const student = await createStudentWithChapter(FRACTIONS_LESSON);
    await renderApp({ account: student.account, route: `${student.route}/exercises` });
    await screen.findByText(/^Exercice 1 sur/);
    return student;
  }

  test('the answer appears one step at a time', async () => {
    const steps = (await openExercises()).studySet.exercises[0].answer.split('\n');
    await pressButton('Voir la correction');
    expect(screen.getByText(steps[0])).toBeOnTheScreen();
    expect(screen.queryByText(steps[1])).toBeNull();
  });

  test('marking an exercise saves it and opens the next one', async () => {
    const { studySet, fetchStudySet } = await openExercises();
    const stepCount = studySet.exercises[0].answer.split('\n').length;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      await pressButton(/Voir la correction|Étape suivante/);
    }
    await pressButton('Réussi');
    await screen.findByText(/^Exercice 2 sur/);
    await waitFor(async () => expect((await fetchStudySet()).exercises[0].status).toBe('solved'));
  });

  test('"Un autre" opens a new exercise', async () => {
    const count = (await openExercises()).studySet.exercises.length + 1;
    await pressButton('Un autre');
    expect(await screen.findByText(`Exercice ${count} sur ${count}`)).toBeOnTheScreen();
  });
});
