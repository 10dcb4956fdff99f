import fc from 'fast-check';

import { splitStudyText } from './study-text';

describe('splitStudyText', () => {
  it.each(['Qui proclame la République ?', 'Complète avec la date : « En _____, Paris brûle. »'])(
    'sets the title apart from %s',
    (main) => {
      expect(splitStudyText(`La Commune\n${main}`)).toEqual({
        title: 'La Commune',
        main,
        note: '',
      });
    },
  );

  it.each(['Dans le cours\u00a0: « Qui vote ? »', 'Indice : s… u…'])('sets %s apart', (note) => {
    expect(splitStudyText(`Le vote.\n${note}`)).toEqual({ title: '', main: 'Le vote.', note });
  });

  it.each(['• le clergé\n• la noblesse', 'Indice : rapport entre deux valeurs'])(
    'leaves %j whole',
    (main) => {
      expect(splitStudyText(main)).toEqual({ title: '', main, note: '' });
    },
  );

  it('keeps every line, in order', () => {
    const line = fc.constantFrom('La Commune', 'Qui ?', 'Complète : _____', 'Indice : a…');
    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), (lines) => {
        const { title, main, note } = splitStudyText(lines.join('\n'));

        expect([title, main, note].filter(Boolean).join('\n')).toBe(lines.join('\n'));
      }),
      { seed: 1 },
    );
  });
});
