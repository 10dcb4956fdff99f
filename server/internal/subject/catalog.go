package subject

// definition is a subject's canonical name and its other spellings, separated by "|".
type definition struct {
	name string
	// written holds what students write by hand.
	written string
	// printed holds the labels of school software (Pronote, EcoleDirecte) and rarer forms.
	printed string
}

// commonDefinitions are the subjects that most students take.
var commonDefinitions = []definition{
	{"Français", "Fr|Franç|Frs", "Fran|Fra|Franc|Fçs|Fçais|Lettres|Lettres modernes"},
	{"Mathématiques", "Maths|Math", "Mathématique|Mathém|Mat"},
	{
		"Histoire-Géographie", "Histoire|Hist-Géo|Histoire-Géo|HG|Géo|Hist|Géographie",
		"Histoire-Géographie-EMC|Histoire-Géo-EMC|Hist-Géo-EMC|HG-EMC|HIGEO|H-Géo|Hist.Géo.En.Mor.Civ.|" +
			"Histoire & Géograph.|Hist/Géo/Ed.Civ",
	},
	{
		"EMC", "Éd. civique",
		"Enseignement moral et civique|Ens. moral & civique|Éducation civique|Éducation morale et civique|ECJS",
	},
	{"Anglais", "Angl|Ang|English", "AGL|AGL1|AGL2|Anglais euro"},
	{"Espagnol", "Esp|Espa", "Español|ESP1|ESP2"},
	{"Allemand", "All|Allem", "Deutsch|ALL1|ALL2"},
	{"Italien", "Ita|Ital", "Italiano|ITA2"},
	{"Latin", "Lat", "LCA Latin|LCA|LCALA|Langues et cultures de l'Antiquité"},
	{
		"SVT", "Bio",
		"Sciences de la vie et de la Terre|Sciences vie & terre|Sc. vie & terre|Biologie|Sciences naturelles",
	},
	{
		"Physique-Chimie", "Physique|PC|Chimie|Phys|Phys-Chimie",
		"Sciences physiques|Sc. physiques|Sc. phys|SPC|PH-CH|Phy|Phy-Chi|Phys-Chim|Sciences physiques et chimiques",
	},
	{"Technologie", "Techno|Tech", "TECHN"},
	{
		"EPS", "Sport",
		"Éducation physique et sportive|Ed.physique & sport.|Éducation physique|Ed.physique|Ed. phys.|Gym",
	},
	{"Arts plastiques", "Arts|Arts pla|Art pla|Arts plast|Dessin", "Art plastique|Art|A-PLA|Arts pl"},
	{"Éducation musicale", "Musique|Éd. musicale", "EDMUS|Éduc. musicale|Mus|Éducation musicale et chant choral"},
	{
		"SES", "Éco",
		"Sciences économiques et sociales|Sc. écono.& sociales|Sciences éco|Sc. éco|Économie|Sciences économiques",
	},
}

// rareDefinitions are the subjects of one grade, and the options.
var rareDefinitions = []definition{
	{"SNT", "", "Sciences numériques et technologie|Sc.numériq.technol.|Sciences numériques"},
	{"NSI", "", "Numérique et sciences informatiques|Numérique sc.inform.|Numérique sciences informatiques"},
	{"Philosophie", "Philo", ""},
	{"Enseignement scientifique", "Ens. sci|Ens. scientifique", "Enseign.scientifique|Ens. sc"},
	{
		"HGGSP", "Géopo",
		"Histoire-géographie, géopolitique et sciences politiques|Hist.géo.géopol.s.p.|Géopolitique",
	},
	{"Vie de classe", "VDC", "Heure de vie de classe|HVC|Vie de cl"},
	{"Grec", "", "LCA Grec|Grec ancien"},
	{"Chinois", "", ""},
	{"Portugais", "", ""},
	{"Russe", "", ""},
	{"Arabe", "", ""},
	{"Néerlandais", "", ""},
	{"Japonais", "", ""},
	{"Théâtre", "", ""},
	{"Chorale", "", "Chant choral"},
	{"Histoire des arts", "", "HDA"},
	{"Devoirs faits", "", ""},
	{"Accompagnement personnalisé", "", "AP|Accompagnemt. perso.|Acc. perso"},
	{"HLP", "", "Humanités, littérature et philosophie|Human.litter.philo.|Humanités"},
	{"LLCE", "", "LLCER|LLC Anglais|LLCE Anglais|LLCER Anglais|Litt. anglais"},
	{"Sciences de l'ingénieur", "", "Sciences ingénieur|Sc. ingénieur"},
	{"Sciences et technologie", "", "Sciences & techno"},
	{"Maths expertes", "", "Mathématiques expertes"},
	{"Maths complémentaires", "", "Mathématiques complémentaires|Maths complément."},
}

// nonLessonDefinitions are timetable entries that are not classes.
var nonLessonDefinitions = []definition{
	{
		"Repas", "Cantine|Déjeuner|Midi|Self",
		"Pause déjeuner|Pause méridienne|Pause repas|Pause de midi|Demi-pension|Restauration",
	},
	{"Récréation", "Récré|Pause", "Interclasse"},
	{"Permanence", "Perm", "Libre|Pas de cours|Heure libre"},
	{"Étude", "", "Études|Étude surveillée|Étude dirigée"},
}
