import type { Schema } from '@/lib/api/api-request';

export type DemoSheet = Pick<Schema<'SheetCreation'>, 'title' | 'subject' | 'grade' | 'body_html'>;

export const PYTHAGORAS_SHEET: DemoSheet = {
  title: 'Pythagore en 3 étapes',
  subject: 'Mathématiques',
  grade: '4e',
  body_html:
    '<p>Repérer l’hypoténuse, écrire l’égalité, calculer : la méthode et un exemple rédigé.</p>' +
    '<blockquote>Dans un triangle rectangle, le carré de l’<strong>hypoténuse</strong> est égal à la somme des carrés des deux autres côtés.</blockquote>' +
    '<h2>La méthode</h2><ul><li>L’hypoténuse est le côté opposé à l’angle droit.</li><li>Si ABC est rectangle en A, alors <strong>BC² = AB² + AC²</strong>.</li><li>On remplace, on calcule, puis on prend la racine carrée.</li></ul>' +
    '<h2>Un exemple</h2><p>AB = 6 cm et AC = 8 cm. BC² = 36 + 64 = 100, donc BC = √100 = <strong>10 cm</strong>.</p>',
};

export const PUBLISHED_SHEETS: DemoSheet[] = [
  PYTHAGORAS_SHEET,
  {
    title: '1789-1799 : les dates à connaître',
    subject: 'Histoire-Géographie',
    grade: '4e',
    body_html:
      '<p>Sept dates, et ce qu’il faut savoir dire de chacune le jour du contrôle.</p><ul>' +
      '<li><strong>5 mai 1789</strong> : ouverture des états généraux</li><li><strong>20 juin 1789</strong> : serment du Jeu de paume</li>' +
      '<li><strong>14 juillet 1789</strong> : prise de la Bastille</li><li><strong>4 août 1789</strong> : abolition des privilèges</li>' +
      '<li><strong>10 août 1792</strong> : prise des Tuileries</li><li><strong>21 janvier 1793</strong> : exécution de Louis XVI</li>' +
      '<li><strong>9 novembre 1799</strong> : coup d’État de Bonaparte</li></ul>' +
      '<blockquote>En dix ans, la France passe de la monarchie absolue à la République.</blockquote>',
  },
  {
    title: 'Prétérit ou present perfect ?',
    subject: 'Anglais',
    grade: '4e',
    body_html:
      '<p>Les mots qui aident à choisir, avec les pièges les plus fréquents.</p>' +
      '<h2>Prétérit</h2><p>Le prétérit est le temps d’une action terminée et datée.</p><ul><li>yesterday : hier</li><li>last week : la semaine dernière</li><li>two days ago : il y a deux jours</li></ul>' +
      '<h2>Present perfect</h2><p>Le present perfect est le temps du bilan, qui relie le passé au présent.</p><ul><li>already : déjà</li><li>never : jamais</li><li>since : depuis</li></ul>' +
      '<blockquote>Avec <strong>ago</strong>, c’est toujours le prétérit.</blockquote>',
  },
  {
    title: 'Cinq figures de style à repérer',
    subject: 'Français',
    grade: '4e',
    body_html:
      '<p>Une définition courte pour chacune, à réciter avant le contrôle.</p><ul>' +
      '<li><strong>Comparaison</strong> : rapprochement de deux éléments avec un outil, comme « tel »</li>' +
      '<li><strong>Métaphore</strong> : rapprochement de deux éléments sans outil de comparaison</li>' +
      '<li><strong>Personnification</strong> : fait de prêter un comportement humain à une chose</li>' +
      '<li><strong>Hyperbole</strong> : exagération destinée à frapper le lecteur</li>' +
      '<li><strong>Anaphore</strong> : répétition d’un mot en début de phrase ou de vers</li></ul>',
  },
  {
    title: 'Thalès sans se tromper de rapport',
    subject: 'Mathématiques',
    grade: '3e',
    body_html:
      '<p>Le petit triangle en haut des fractions, le grand en bas.</p>' +
      '<blockquote>Si M est sur (AB), N sur (AC) et (MN) ∥ (BC), alors <strong>AM/AB = AN/AC = MN/BC</strong>.</blockquote>',
  },
];

export const PENDING_SHEET: DemoSheet = {
  title: 'La loi d’Ohm en une page',
  subject: 'Physique-Chimie',
  grade: '4e',
  body_html:
    '<p>La tension aux bornes d’une résistance est proportionnelle à l’intensité qui la traverse.</p>' +
    '<blockquote><strong>U = R × I</strong>, avec U en volts, R en ohms et I en ampères.</blockquote>' +
    '<h2>Le piège</h2><p>Convertis toujours les milliampères : 20 mA = 0,02 A.</p>',
};

export const REJECTED_SHEET: DemoSheet = {
  title: 'Séismes : le vocabulaire',
  subject: 'SVT',
  grade: '4e',
  body_html: '<p>Le foyer est le lieu de la rupture des roches, en profondeur.</p>',
};
