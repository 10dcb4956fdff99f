export type Lesson = { subject: string; title: string; pages: string[] };

export const REVOLUTION_LESSON: Lesson = {
  subject: 'Histoire-Géographie',
  title: 'La Révolution française',
  pages: [
    `I. 1789, la fin de la monarchie absolue

Le 5 mai 1789, Louis XVI réunit les États généraux à Versailles. Le 20 juin 1789, les députés prêtent le serment du Jeu de paume. Le 14 juillet 1789, les Parisiens prennent la Bastille. Le 4 août 1789, les députés votent l’abolition des privilèges. Le 26 août 1789, l’Assemblée adopte la Déclaration des droits de l’homme et du citoyen.`,
    `II. La République

Le 10 août 1792, les sans-culottes prennent le palais des Tuileries. Le 21 janvier 1793, Louis XVI est guillotiné. Le 9 novembre 1799, Bonaparte prend le pouvoir par un coup d’État.

Vocabulaire
Tiers état : ordre qui regroupe les paysans, les artisans et les bourgeois.
Privilège : droit particulier réservé à une personne ou à un groupe.
Constitution : texte qui organise les pouvoirs dans un État.
Cahier de doléances : registre où les Français écrivent leurs plaintes au roi.
Souveraineté nationale : principe selon lequel le pouvoir appartient aux citoyens.
Suffrage censitaire : droit de vote réservé à ceux qui paient un impôt.`,
  ],
};

export const FRACTIONS_LESSON: Lesson = {
  subject: 'Mathématiques',
  title: 'Les fractions',
  pages: [
    `Définitions
Le numérateur est le nombre écrit au-dessus de la barre de fraction.
Le dénominateur est le nombre écrit au-dessous de la barre de fraction.
Une fraction irréductible est une fraction que l’on ne peut plus simplifier.
L’inverse d’une fraction est la fraction obtenue en échangeant ses deux termes.

Calculer avec des fractions
Pour additionner deux fractions, on les réduit au même dénominateur, puis on additionne les numérateurs.
Pour multiplier deux fractions, on multiplie les numérateurs entre eux et les dénominateurs entre eux.
Pour diviser par une fraction, on multiplie par son inverse.`,
  ],
};

export const EARTHQUAKES_LESSON: Lesson = {
  subject: 'SVT',
  title: 'Séismes et volcans',
  pages: [
    `I. Les séismes
Un séisme est une secousse du sol due à la rupture brutale de roches en profondeur.
Le foyer est le lieu où les roches se rompent en profondeur.
L’épicentre est le point de la surface situé juste au-dessus du foyer.
Une faille est une cassure le long de laquelle deux blocs de roches se déplacent.
Le sismographe est l’appareil qui enregistre les vibrations du sol.
La magnitude est la mesure de l’énergie libérée par un séisme.

II. Les volcans
Le magma est un mélange de roches fondues et de gaz.
La lave est la roche fondue qui s’écoule à la surface après avoir perdu ses gaz.
Le cratère est l’ouverture située au sommet d’un volcan.
Une nuée ardente est un nuage brûlant de gaz et de cendres qui dévale les pentes.
Une éruption effusive est une éruption calme qui produit de longues coulées.
La chambre magmatique est le réservoir souterrain qui alimente un volcan.`,
  ],
};

export const TRAVEL_LESSON: Lesson = {
  subject: 'Anglais',
  title: 'Unit 4: Travel',
  pages: [
    `Vocabulary
a journey : un trajet
a suitcase : une valise
a flight : un vol
a platform : un quai
a return ticket : un aller-retour
abroad : à l’étranger
to book : réserver
to land : atterrir
to take off : décoller
to miss : rater`,
  ],
};

export const OHM_LESSON: Lesson = {
  subject: 'Physique-Chimie',
  title: 'La loi d’Ohm',
  pages: [
    `La résistance est la capacité d’un dipôle à s’opposer au passage du courant.
L’ohmmètre est l’appareil qui mesure une résistance.
Le voltmètre est l’appareil qui mesure une tension.
L’ampèremètre est l’appareil qui mesure une intensité.
Un conducteur ohmique est un dipôle dont la tension est proportionnelle à l’intensité.
Loi d’Ohm : U = R × I`,
  ],
};

export const FIGURES_OF_SPEECH_LESSON: Lesson = {
  subject: 'Français',
  title: 'Les figures de style',
  pages: [
    `La comparaison est une figure qui rapproche deux éléments à l’aide d’un mot-outil.
La métaphore est une figure qui rapproche deux éléments sans mot-outil.
La personnification est une figure qui donne des traits humains à un objet ou à un animal.
L’hyperbole est une figure qui exagère une idée pour la mettre en valeur.
L’anaphore est la répétition d’un même mot au début de plusieurs phrases.
L’antithèse est une figure qui oppose deux idées dans une même phrase.
La litote est une figure qui dit peu pour suggérer beaucoup.`,
  ],
};
